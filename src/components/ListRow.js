import { View } from 'react-native';
import { createStylesHook, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

/**
 * A row with a title and caption at the start and a figure at the end.
 * `trailing` is outside the row's press target, so it can hold its own control.
 */
export function ListRow({
  icon,
  title,
  titleColor,
  badge,
  caption,
  footnote,
  value,
  valueCaption,
  trailing,
  hasChevron,
  hasDivider = true,
  onPress,
  ...props
}) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <View style={[styles.row, hasDivider && styles.divider]}>
      <Container onPress={onPress} style={styles.content} {...props}>
        {icon && <IconTile name={icon} />}
        <View style={styles.body}>
          <View style={styles.titleLine}>
            <AppText variant="strong" color={titleColor} style={styles.title}>
              {title}
            </AppText>
            {badge}
          </View>
          {caption ? (
            <AppText variant="caption" color="secondaryText">
              {caption}
            </AppText>
          ) : null}
          {footnote ? (
            <AppText variant="footnote" color="secondaryText" numberOfLines={1}>
              {footnote}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <View style={styles.figures}>
            <AppText variant="figure">{value}</AppText>
            {valueCaption ? (
              <AppText variant="caption" color="secondaryText">
                {valueCaption}
              </AppText>
            ) : null}
          </View>
        ) : null}
        {hasChevron && <Icon name="chevron-right" color="secondaryText" />}
      </Container>
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    paddingVertical: 10,
  },
  body: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  title: { flexShrink: 1 },
  figures: { alignItems: 'flex-end', gap: 2, maxWidth: '55%' },
}));
