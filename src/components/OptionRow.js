import { View } from 'react-native';
import { createStylesHook, radii, spacing, useLayout } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** One choice of a group, with a check mark when it is selected. */
export function OptionRow({
  leading,
  label,
  caption,
  detail,
  badge,
  isSelected,
  ...props
}) {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={[
        styles.row,
        isLargeText && styles.wrapping,
        isSelected && styles.selected,
      ]}
      {...props}
    >
      {leading}
      <View style={[styles.body, isLargeText && styles.wideBody]}>
        <AppText variant="strong" color={isSelected ? 'accentText' : 'text'}>
          {label}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
        ) : null}
      </View>
      {badge}
      {detail ? <AppText variant="figure">{detail}</AppText> : null}
      {isSelected && <Icon name="check-circle" color="accentText" />}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.tint },
  wrapping: { flexWrap: 'wrap' },
  wideBody: { minWidth: '60%' },
  body: { flex: 1, gap: 2 },
}));
