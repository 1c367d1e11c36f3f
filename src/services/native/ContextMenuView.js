import { MenuView } from '@react-native-menu/menu';
import { useMemo, useRef } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

// Shorter than Android's 400 ms, so that this gesture precedes MenuView's own long press.
const LONG_PRESS_DURATION_MS = 350;

function createMenuAction({ id, title, isDestructive }) {
  return { id, title, attributes: { destructive: Boolean(isDestructive) } };
}

// On Android, MenuView's long press leaves the child's press active, so the child would
// also open. An activated gesture cancels that press. MainActivity handles right clicks.
function AndroidMenuView({ style, ...menuProps }) {
  const menuRef = useRef(null);
  const gesture = useMemo(
    () =>
      Gesture.LongPress()
        .withTestId('context-menu-long-press')
        .minDuration(LONG_PRESS_DURATION_MS)
        .runOnJS(true)
        .onStart(() => menuRef.current?.show()),
    [],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={style}>
        <MenuView ref={menuRef} {...menuProps} />
      </View>
    </GestureDetector>
  );
}

/** Opens a system menu of `actions` on a long press or right click of `children`. */
export function ContextMenuView({ actions, onSelect, style, children }) {
  const PlatformMenuView =
    Platform.OS === 'android' ? AndroidMenuView : MenuView;
  return (
    <PlatformMenuView
      actions={actions.map(createMenuAction)}
      onPressAction={({ nativeEvent }) => onSelect(nativeEvent.event)}
      shouldOpenOnLongPress
      style={style}
    >
      {children}
    </PlatformMenuView>
  );
}
