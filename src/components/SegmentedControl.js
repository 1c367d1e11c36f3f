import { View } from 'react-native';
import { createStylesHook, radii, spacing, useLayout } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/**
 * `isProminent` fills the selected segment with the accent colour. Set
 * `isContentSized` inside a row: Yoga widens any parent of a growing child.
 */
export function SegmentedControl({
  label,
  options,
  value,
  onChange,
  isProminent,
  isContentSized,
}) {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const selectedStyle = isProminent ? styles.prominent : styles.selected;
  const selectedColor = isProminent ? 'onAccent' : 'text';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isLargeText && styles.wrapping]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => isSelected || onChange(option.value)}
            style={[styles.target, !isContentSized && styles.growing]}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <AppText
                variant="action"
                color={isSelected ? selectedColor : 'secondaryText'}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    flexDirection: 'row',
    maxWidth: '100%',
    paddingHorizontal: 3,
    borderRadius: radii.control,
    backgroundColor: colors.muted,
  },
  target: { flexShrink: 1, justifyContent: 'center', paddingVertical: 3 },
  wrapping: { flexWrap: 'wrap' },
  growing: { flexGrow: 1 },
  segment: {
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control - 3,
  },
  selected: {
    backgroundColor: colors.raised,
    boxShadow: `0 1px 4px ${colors.shadow}, 0 1px 2px ${colors.shadow}`,
  },
  prominent: { backgroundColor: colors.accentFill },
  label: { textAlign: 'center' },
}));
