import {
  Button,
  Card,
  ChoiceInput,
  DecimalInput,
  InputRow,
} from '../../../components';
import {
  createTier,
  getWholesaleMargin,
  MAX_TIERS,
  PRICE_ENDINGS,
  updateStep,
} from '../../../domain/pricing';
import { useTextContext } from '../../../i18n';
import { describeProfitStep } from './marginAndMarkup';
import { TierRow } from './TierRow';

function describeTierPrice(result, tierId, { t, format }) {
  const tier = result.tiers?.find(({ id }) => id === tierId);
  if (!tier || tier.actualGpPercent === null) {
    return null;
  }
  return t('marketEditor.tierPrice', {
    price: format.formatMoney(tier.price, result.currency),
    percent: format.formatPercent(tier.actualGpPercent, { maxDecimals: 1 }),
  });
}

function WholesaleMarginInput({ editor, step }) {
  const { t, format } = useTextContext();
  const { market, setMarket, getError } = editor;
  return (
    <DecimalInput
      label={t('markets.wholesaleMargin')}
      value={step.value}
      placeholder={format.formatNumber('0')}
      suffix="%"
      hint={describeProfitStep(step, { t, format })}
      error={getError(`steps.${market.steps.indexOf(step)}.value`)}
      onChange={value => setMarket(updateStep(market, step.id, { value }))}
    />
  );
}

/** The wholesale margin, the GP tiers, the on-premise multiple and the price ending. */
export function MarginsCard({ editor, result }) {
  const text = useTextContext();
  const { t } = text;
  const { market, updateMarket, getError } = editor;
  const { gpTiers } = market;
  const wholesaleMargin = getWholesaleMargin(market);
  const endingOptions = [null, ...PRICE_ENDINGS].map(value => ({
    value,
    label: t(`pricing.priceEndings.${value ?? 'none'}`),
  }));

  const addTier = () =>
    updateMarket({
      gpTiers: [...gpTiers, createTier()],
    });
  const changeTier = (tier, fields) =>
    updateMarket({
      gpTiers: gpTiers.map(other =>
        other === tier ? { ...tier, ...fields } : other,
      ),
    });
  const removeTier = tier =>
    updateMarket({ gpTiers: gpTiers.filter(other => other !== tier) });

  return (
    <Card
      icon="storefront-outline"
      title={t('marketEditor.marginsTitle')}
      accessory={
        gpTiers.length < MAX_TIERS && (
          <Button
            label={t('marketEditor.addTier')}
            icon="plus"
            variant="secondary"
            isCompact
            onPress={addTier}
          />
        )
      }
    >
      {wholesaleMargin && (
        <WholesaleMarginInput editor={editor} step={wholesaleMargin} />
      )}
      {gpTiers.map((tier, index) => (
        <TierRow
          key={tier.id}
          tier={tier}
          number={index + 1}
          hint={describeTierPrice(result, tier.id, text)}
          error={getError(`gpTiers.${index}.gpPercent`)}
          onChange={fields => changeTier(tier, fields)}
          onRemove={gpTiers.length > 1 && (() => removeTier(tier))}
        />
      ))}
      <InputRow>
        <ChoiceInput
          label={t('marketEditor.priceEnding')}
          options={endingOptions}
          value={market.priceEnding}
          onChange={priceEnding => updateMarket({ priceEnding })}
        />
        <DecimalInput
          label={t('marketEditor.onPremMultiple')}
          value={market.onPremMultiple}
          suffix={t('marketEditor.timesCost')}
          error={getError('onPremMultiple')}
          onChange={onPremMultiple => updateMarket({ onPremMultiple })}
        />
      </InputRow>
    </Card>
  );
}
