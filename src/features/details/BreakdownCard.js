import { StyleSheet, View } from 'react-native';
import { AppText, Card, RateBadge } from '../../components';
import { describeBreakdownPart } from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { spacing, useLayout, useTheme } from '../../theme';

const PART_COLORS = {
  product: 'chartProduct',
  freight: 'chartFreight',
  tax: 'chartTax',
  distributor: 'chartWholesale',
  state: 'chartState',
  retailer: 'chartRetail',
  salesTax: 'chartSalesTax',
};

/** Shows who receives each part of one bottle's shelf or list price. */
export function BreakdownCard({ result, outlet }) {
  const text = useTextContext();
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const { total, parts } = result.breakdown;
  const formatAmount = amount =>
    text.format.formatMoney(amount, result.currency);
  const getFill = key => ({ backgroundColor: colors[PART_COLORS[key]] });

  return (
    <Card isHighlighted>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText role="heading" variant="label" color="secondaryText">
            {text.t(`details.breakdown.${outlet}`)}
          </AppText>
          <RateBadge badge={result.badge} />
        </View>
        <AppText variant="display" color="accentText">
          {formatAmount(total)}
        </AppText>
      </View>
      <View aria-hidden style={styles.bar}>
        {parts
          .filter(({ share }) => share > 0)
          .map(({ key, share }) => (
            <View key={key} style={[{ flex: share * 100 }, getFill(key)]} />
          ))}
      </View>
      <View style={styles.legend}>
        {parts.map(({ key, amount }) => (
          <View
            key={key}
            style={[styles.legendItem, isLargeText && styles.fullWidth]}
          >
            <View style={[styles.swatch, getFill(key)]} />
            <AppText variant="caption" style={styles.partName}>
              {describeBreakdownPart(key, { outlet }, text)}
            </AppText>
            <AppText variant="figure" style={styles.partAmount}>
              {formatAmount(amount)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1, alignItems: 'flex-start', gap: spacing.xs },
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 14,
    borderRadius: 7,
    overflow: 'hidden',
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 6,
  },
  legendItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: '47.5%',
  },
  fullWidth: { width: '100%' },
  swatch: { width: 9, height: 9, borderRadius: 3 },
  partName: { flexShrink: 1 },
  partAmount: { marginLeft: 'auto', fontSize: 13 },
});
