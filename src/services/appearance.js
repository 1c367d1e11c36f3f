import { Appearance } from 'react-native';

/** Applies 'system', 'light' or 'dark' to keyboards, menus and system dialogs. */
export function createAppearance() {
  return {
    setAppearance: appearance =>
      Appearance.setColorScheme(
        appearance === 'system' ? 'unspecified' : appearance,
      ),
  };
}
