import { View } from 'react-native';
import { createStylesHook, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';

/** The label above an input, its filled box, and the error or hint below. */
export function InputFrame({
  label,
  isLabelHidden,
  error,
  hint,
  isFocused,
  style,
  children,
}) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label" color="secondaryText">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {children}
      </View>
      {error ? (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.input,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.inputFill,
  },
  focused: {
    borderColor: colors.accentText,
    boxShadow: `0 0 0 1px ${colors.accentText}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
}));
