import { StyleSheet } from 'react-native';
import { radii, useTheme } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  neutral: { fill: 'muted', content: 'text' },
  accent: { fill: 'tint', content: 'accentText' },
  plain: { content: 'secondaryText' },
};

export function IconButton({ icon, label, variant = 'neutral', ...props }) {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[fill] }]}
      {...props}
    >
      <Icon name={icon} size={21} color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
