import { useTranslation } from 'react-i18next';
import { Badge, Card, ChoiceInput, InputRow } from '../../components';
import {
  ESTIMATE_STATES,
  getMarketCurrency,
  getStateType,
  listRegions,
  MARKET_COUNTRIES,
} from '../../domain/pricing';
import { CountrySheet } from './CountrySheet';

function listRegionOptions(country, t) {
  const regionOptions = listRegions(country)
    .map(state => {
      const stateType = getStateType(country, state);
      return {
        value: state,
        label: t(`regions.${state}`),
        caption: stateType && t(`rates.stateTypes.${stateType}`),
        badge: ESTIMATE_STATES.includes(state) && (
          <Badge label={t('rates.spiritsEstimate')} />
        ),
      };
    })
    .sort((first, second) => first.label.localeCompare(second.label));
  return country === 'UK'
    ? [{ value: null, label: t('rates.restOfUk') }, ...regionOptions]
    : regionOptions;
}

/** Chooses a country, and then a state or nation where rates differ inside it. */
export function JurisdictionCard({ jurisdiction, onChange }) {
  const { t } = useTranslation();
  const { country, state } = jurisdiction;
  const regionOptions = listRegionOptions(country, t);
  const stateType = state && getStateType(country, state);
  return (
    <Card>
      <InputRow>
        <ChoiceInput
          label={t('rates.country')}
          options={MARKET_COUNTRIES.map(value => ({
            value,
            label: t(`countries.${value}`),
            caption: t(`currencies.${getMarketCurrency(value)}`),
          }))}
          value={country}
          onChange={value => onChange({ country: value, state: null })}
          SheetComponent={CountrySheet}
        />
        {regionOptions.length > 0 && (
          <ChoiceInput
            label={t(country === 'US' ? 'rates.state' : 'rates.nation')}
            options={regionOptions}
            value={state}
            onChange={value => onChange({ country, state: value })}
            hint={stateType && t(`rates.stateTypes.${stateType}`)}
          />
        )}
      </InputRow>
    </Card>
  );
}
