import { View } from 'react-native';
import { createStylesHook, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

/**
 * `accessory` sits at the end of the title row. `isList` removes the gap
 * between children, for rows that bring their own dividers.
 */
export function Card({
  icon,
  title,
  accessory,
  isHighlighted,
  isList,
  style,
  children,
}) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.card,
        isHighlighted && styles.highlighted,
        isList && styles.list,
        style,
      ]}
    >
      {title ? (
        <View style={[styles.header, isList && styles.listHeader]}>
          <View style={styles.titleGroup}>
            {icon && <IconTile name={icon} />}
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
          </View>
          {accessory}
        </View>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 3px 10px ${colors.shadow}`,
  },
  highlighted: { borderTopWidth: 3, borderTopColor: colors.accentFill },
  list: { gap: 0, paddingVertical: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  listHeader: { paddingVertical: 10 },
  titleGroup: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 10,
  },
  title: { flexShrink: 1 },
}));
