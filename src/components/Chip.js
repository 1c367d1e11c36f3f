import { createStylesHook, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A toggle in a wrapping row. The check mark repeats what the colour says. */
export function Chip({ label, isSelected, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected]}
      {...props}
    >
      {isSelected && <Icon name="check" size={16} color="accentText" />}
      <AppText
        variant="action"
        color={isSelected ? 'accentText' : 'text'}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.muted,
  },
  selected: { backgroundColor: colors.tint },
  label: { flexShrink: 1 },
}));
