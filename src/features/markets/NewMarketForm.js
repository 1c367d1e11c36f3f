import { Card, DecimalInput, InputRow, Notice } from '../../components';
import { getMarketName } from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { ControlInputs } from './ControlInputs';
import { CostStartInput } from './CostStartInput';
import { JurisdictionInputs } from './JurisdictionInputs';
import { MarketNameInput } from './MarketNameInput';

function describeAppliedRates(market, text) {
  const needsState = market?.country === 'US' && !market.state;
  if (!market || needsState) {
    return text.t('markets.ratesApplied.generic');
  }
  return text.t('markets.ratesApplied.named', {
    jurisdiction: getMarketName({ ...market, name: '' }, text),
  });
}

/** `form` is the result of useNewMarketForm. */
export function NewMarketForm({ form, title, hasNameInput }) {
  const text = useTextContext();
  const { t, format } = text;
  const { values, market, updateValues, getError } = form;

  function changeControlAmount(controlInput, amount) {
    updateValues({
      controlAmounts: { ...values.controlAmounts, [controlInput.id]: amount },
    });
  }

  return (
    <>
      <Card icon="map-marker-outline" title={title}>
        <JurisdictionInputs
          country={values.country}
          state={values.state}
          countryError={getError('country') && t('markets.countryRequired')}
          stateError={getError('state')}
          onChange={updateValues}
        />
        {market?.stateType === 'control' && (
          <ControlInputs
            market={market}
            controlInputs={form.controlInputs}
            getError={getError}
            onChange={changeControlAmount}
          />
        )}
        <CostStartInput
          country={values.country}
          value={values.costStart}
          onChange={costStart => updateValues({ costStart })}
        />
        <InputRow>
          <DecimalInput
            label={t('markets.wholesaleMargin')}
            value={values.wholesaleMarginPercent}
            placeholder={format.formatNumber('0')}
            suffix="%"
            error={getError('wholesaleMarginPercent')}
            onChange={value => updateValues({ wholesaleMarginPercent: value })}
          />
          <DecimalInput
            label={t('markets.retailerGp')}
            value={values.gpPercent}
            suffix="%"
            error={getError('gpPercent')}
            onChange={gpPercent => updateValues({ gpPercent })}
          />
        </InputRow>
        {hasNameInput && (
          <MarketNameInput
            market={market}
            value={values.name}
            onChange={name => updateValues({ name })}
          />
        )}
      </Card>
      <Notice
        tone="success"
        icon="shield-check-outline"
        message={describeAppliedRates(market, text)}
      />
    </>
  );
}
