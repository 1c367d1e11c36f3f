import { Text } from 'react-native';
import { createStylesHook, typography, useTheme } from '../theme';

/** Text stops growing at twice its size, the limit that WCAG asks for. */
export const MAX_FONT_SCALE = 2;

/** `variant` is a key of `typography`, and `color` the name of a colour token. */
export function AppText({ variant = 'body', color = 'text', style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}

const useStyles = createStylesHook(() => typography);
