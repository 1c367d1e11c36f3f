import { Card, ChoiceInput, DecimalInput, InputRow } from '../../components';
import { describeTier } from '../../domain/pricing';
import { useTextContext } from '../../i18n';

function getTodaysPrice({ build }, result, tierId) {
  if (!result.ok) {
    return null;
  }
  const tier = result.tiers.find(({ id }) => id === tierId);
  return build.outlet === 'retail' && tier ? tier.price : result.outletPrice;
}

/** The target price and, where the shelf has several tiers, the tier to hit. */
export function TargetCard({
  input,
  result,
  targetPrice,
  tierId,
  error,
  onChangeTarget,
  onChangeTier,
  children,
}) {
  const text = useTextContext();
  const { t, format } = text;
  const { build, market } = input;
  const todaysPrice = getTodaysPrice(input, result, tierId);
  const hasTierChoice =
    build.outlet === 'retail' &&
    market.gpTiers.length > 1 &&
    !result.tiers?.[0].isStatePrice;
  return (
    <Card>
      <InputRow>
        <DecimalInput
          label={t(`target.price.${build.outlet}`)}
          currency={market.currency}
          value={targetPrice}
          error={error}
          hint={
            todaysPrice &&
            t('target.todaysPrice', {
              price: format.formatMoney(todaysPrice, market.currency),
            })
          }
          onChange={onChangeTarget}
        />
        {hasTierChoice && (
          <ChoiceInput
            label={t('target.tier')}
            options={market.gpTiers.map(tier => ({
              value: tier.id,
              label: describeTier(tier, text),
            }))}
            value={tierId}
            onChange={onChangeTier}
          />
        )}
      </InputRow>
      {children}
    </Card>
  );
}
