import { useState } from 'react';
import { TextInput } from 'react-native';
import { createStylesHook, sizes, spacing, useTheme } from '../theme';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { Icon } from './Icon';
import { InputFrame } from './InputFrame';
import { useDraftText } from './useDraftText';

/** A text input. Other props, `ref` included, go to the `TextInput`. */
export function LabeledInput({
  label,
  isLabelHidden,
  value,
  onChange,
  icon,
  prefix,
  suffix,
  accessory,
  error,
  hint,
  multiline,
  isCondensed,
  style,
  onBlur,
  ...props
}) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet's content receives props one commit late. Holding the text here
  // stops the native input from reverting a keystroke in the meantime.
  const [text, setText] = useDraftText(value, () => value ?? '');

  return (
    <InputFrame
      label={label}
      isLabelHidden={isLabelHidden}
      error={error}
      hint={hint}
      isFocused={isFocused}
      style={style}
    >
      {icon && <Icon name={icon} color="secondaryText" />}
      {prefix ? (
        <AppText aria-hidden variant="heading" color="secondaryText">
          {prefix}
        </AppText>
      ) : null}
      <TextInput
        aria-label={label}
        value={text}
        onChangeText={nextText => {
          setText(nextText, nextText);
          onChange(nextText);
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        multiline={multiline}
        returnKeyType={multiline ? 'default' : 'done'}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        style={[
          styles.input,
          Boolean(icon || prefix) && styles.prefixed,
          text === '' && styles.empty,
          multiline && styles.multiline,
          isCondensed && styles.condensed,
        ]}
        {...props}
      />
      {suffix ? (
        <AppText variant="caption" color="secondaryText" style={styles.suffix}>
          {suffix}
        </AppText>
      ) : null}
      {accessory}
    </InputFrame>
  );
}

const useStyles = createStylesHook(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    paddingRight: spacing.xs,
    color: colors.text,
    fontSize: 16,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  prefixed: { paddingLeft: spacing.xs },
  condensed: { fontSize: 13 },
  empty: { fontWeight: '400' },
  multiline: {
    minHeight: 96,
    maxHeight: 240,
    paddingVertical: spacing.md,
    fontWeight: '400',
    textAlignVertical: 'top',
  },
  suffix: { paddingRight: spacing.md },
}));
