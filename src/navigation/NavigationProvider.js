import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../theme';

const DOCUMENT_TITLE = { enabled: false };

export function NavigationProvider({ children }) {
  const { scheme, colors } = useTheme();
  // Colours the space that shows behind screens during a transition.
  const theme = useMemo(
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
  return (
    <NavigationContainer theme={theme} documentTitle={DOCUMENT_TITLE}>
      {children}
    </NavigationContainer>
  );
}
