import { Text } from 'react-native';
import { createStylesHook, typography, useTheme } from '../theme';

/** Text stops growing at twice its size, the limit that WCAG asks for. */
export const MAX_FONT_SCALE = 2;

// Headlines are already large, and control labels must fit their controls.
const MAX_FONT_SCALES = { display: 1.5, title: 1.5, action: 1.4, small: 1.3 };

/** `variant` is a key of `typography`, and `color` the name of a colour token. */
export function AppText({ variant = 'body', color = 'text', style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[styles[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}

const useStyles = createStylesHook(() => typography);
