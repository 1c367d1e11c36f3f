import { createContext, useContext, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { getColors } from './colors';

const ThemeContext = createContext(null);

export function ThemeProvider({ themeId, scheme, children }) {
  const theme = useMemo(
    () => ({ scheme, colors: getColors(themeId, scheme) }),
    [themeId, scheme],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Returns `{ scheme, colors }`. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook whose style sheet is created once for each set of colours. */
export function createStylesHook(defineStyles) {
  const stylesByColors = new WeakMap();
  return function useStyles() {
    const { colors } = useTheme();
    if (!stylesByColors.has(colors)) {
      stylesByColors.set(colors, StyleSheet.create(defineStyles(colors)));
    }
    return stylesByColors.get(colors);
  };
}
