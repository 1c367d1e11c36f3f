import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'accentFill', content: 'onAccent' },
  secondary: { fill: 'tint', content: 'accentText' },
  neutral: { fill: 'muted', content: 'text' },
  danger: { fill: 'dangerTint', content: 'danger' },
  plain: { content: 'accentText' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  isDisabled,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        { backgroundColor: colors[fill] },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && (
        <Icon name={icon} size={isCompact ? 17 : 20} color={content} />
      )}
      <AppText
        variant={isCompact ? 'action' : 'strong'}
        color={content}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    paddingVertical: spacing.xs,
  },
  regular: { minHeight: 50, gap: spacing.sm, paddingHorizontal: spacing.lg },
  compact: { gap: spacing.xs, paddingHorizontal: spacing.md },
  label: { flexShrink: 1, textAlign: 'center' },
});
