export { getAvailableThemeId, getColors } from './colors';
export { createStylesHook, ThemeProvider, useTheme } from './ThemeProvider';
export { radii, sizes, spacing, typography } from './tokens';
export { useLayout } from './useLayout';
