import { StyleSheet, View } from 'react-native';
import { AppText, Card, Chip, ChoiceInput } from '../../../components';
import { describeTier, getMarketName } from '../../../domain/pricing';
import { useTextContext } from '../../../i18n';
import { spacing } from '../../../theme';

/** Chooses the market, and which prices join the case and bottle prices. */
export function PricesCard({ form }) {
  const text = useTextContext();
  const { t } = text;
  const { fields, updateFields, market, markets, pricedProducts } = form;
  const hasDeals = pricedProducts.some(
    ({ result }) => result.deals?.length > 0,
  );

  function toggleTier(tierId) {
    const { excludedTierIds } = fields;
    updateFields({
      excludedTierIds: excludedTierIds.includes(tierId)
        ? excludedTierIds.filter(id => id !== tierId)
        : [...excludedTierIds, tierId],
    });
  }

  return (
    <Card icon="tag-outline" title={t('documents.sheet.prices')}>
      <ChoiceInput
        label={t('documents.market')}
        options={markets.map(option => ({
          value: option.id,
          label: getMarketName(option, text),
          caption: option.currency,
        }))}
        value={market.id}
        onChange={marketId => updateFields({ marketId })}
      />
      <AppText variant="label" color="secondaryText">
        {t('documents.sheet.columns')}
      </AppText>
      <View style={styles.chips}>
        {market.gpTiers.map(tier => (
          <Chip
            key={tier.id}
            label={t('documents.customer.namedShelf', {
              name: describeTier(tier, text),
            })}
            isSelected={!fields.excludedTierIds.includes(tier.id)}
            onPress={() => toggleTier(tier.id)}
          />
        ))}
        <Chip
          label={t('product.outlet.list')}
          isSelected={fields.includesListPrice}
          onPress={() =>
            updateFields({ includesListPrice: !fields.includesListPrice })
          }
        />
        {hasDeals && (
          <Chip
            label={t('build.actions.deals')}
            isSelected={fields.includesDeals}
            onPress={() =>
              updateFields({ includesDeals: !fields.includesDeals })
            }
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: -spacing.xs,
  },
});
