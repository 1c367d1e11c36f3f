import { createContext, useContext, useEffect, useState } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

const SheetStackContext = createContext(null);

function createSheetStack() {
  return createStore((set, get) => ({
    sheets: [],
    showSheet(sheet) {
      const { sheets } = get();
      set({
        sheets: sheets.some(({ id }) => id === sheet.id)
          ? sheets.map(other => (other.id === sheet.id ? sheet : other))
          : [...sheets, sheet],
      });
    },
    removeSheet(sheetId) {
      set({ sheets: get().sheets.filter(({ id }) => id !== sheetId) });
    },
    closeTopSheet() {
      const { sheets } = get();
      sheets[sheets.length - 1]?.onClose();
    },
  }));
}

export function useSheetStack(selector) {
  return useStore(useContext(SheetStackContext), selector);
}

export function useHasOpenSheet() {
  return useSheetStack(state => state.sheets.length > 0);
}

// A collapsable view would reparent the native screens when aria-hidden changes.
function Layer({ isCovered, style, children }) {
  return (
    <View
      collapsable={false}
      aria-hidden={isCovered}
      inert={isCovered}
      style={style}
    >
      {children}
    </View>
  );
}

function AppLayer({ children }) {
  const hasOpenSheet = useHasOpenSheet();
  const closeTopSheet = useSheetStack(state => state.closeTopSheet);

  useEffect(() => {
    if (!hasOpenSheet || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        closeTopSheet();
        return true;
      },
    );
    return () => subscription.remove();
  }, [hasOpenSheet, closeTopSheet]);

  return (
    <Layer isCovered={hasOpenSheet} style={styles.app}>
      {children}
    </Layer>
  );
}

function SheetLayers() {
  const sheets = useSheetStack(state => state.sheets);
  return sheets.map((sheet, index) => (
    <Layer
      key={sheet.id}
      isCovered={index < sheets.length - 1}
      style={StyleSheet.absoluteFill}
    >
      {sheet.element}
    </Layer>
  ));
}

/**
 * Draws the open sheets above the app. They are views and not native modals,
 * because iOS cannot present a modal, a share sheet or a picker while another
 * modal is closing.
 */
export function SheetHost({ children }) {
  const [sheetStack] = useState(createSheetStack);
  return (
    <SheetStackContext value={sheetStack}>
      <AppLayer>{children}</AppLayer>
      <SheetLayers />
    </SheetStackContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
