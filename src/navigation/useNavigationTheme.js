import { DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../theme';

/** Colours the space that shows behind screens during a transition. */
export function useNavigationTheme() {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        ...DefaultTheme.colors,
        background: colors.background,
        card: colors.card,
      },
    }),
    [scheme, colors],
  );
}
