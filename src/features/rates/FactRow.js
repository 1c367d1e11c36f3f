import { View } from 'react-native';
import { AppText } from '../../components';
import { createStylesHook, spacing } from '../../theme';

/** A label and its value on one line, read as one item by a screen reader. */
export function FactRow({ label, value }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <AppText variant="caption" color="secondaryText" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="action" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    gap: spacing.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  label: { maxWidth: '50%' },
  value: { flex: 1, textAlign: 'right' },
}));
