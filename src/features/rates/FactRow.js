import { View } from 'react-native';
import { AppText } from '../../components';
import { createStylesHook, spacing } from '../../theme';

/** A label and its value on one line, read as one item by a screen reader. */
export function FactRow({ label, value, caption }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <AppText variant="caption" color="secondaryText" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.values}>
        <AppText variant="action" style={styles.value}>
          {value}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="secondaryText" style={styles.value}>
            {caption}
          </AppText>
        ) : null}
      </View>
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
  values: { flex: 1, gap: 2 },
  value: { textAlign: 'right' },
}));
