import { useMemo } from 'react';
import { ChoiceInput, InputRow } from '../../components';
import {
  getMarketCurrency,
  getStateType,
  listRegions,
  MARKET_COUNTRIES,
} from '../../domain/pricing';
import { normalizeText } from '../../domain/text';
import { useTextContext } from '../../i18n';

function listStateOptions(t) {
  return listRegions('US')
    .map(state => ({
      value: state,
      label: t(`regions.${state}`),
      caption: `${state} · ${t(`markets.stateTypes.${getStateType('US', state)}`)}`,
    }))
    .sort((first, second) =>
      normalizeText(first.label) < normalizeText(second.label) ? -1 : 1,
    );
}

function listNationOptions(t) {
  return [
    { value: null, label: t('markets.englandAndNorthernIreland') },
    ...listRegions('UK').map(state => ({
      value: state,
      label: t(`regions.${state}`),
      caption: t('markets.hasMinimumPrice'),
    })),
  ];
}

/** The country and, in the US and the UK, the state. */
export function JurisdictionInputs({
  country,
  state,
  countryError,
  stateError,
  stateHint,
  CountrySheetComponent,
  onChange,
}) {
  const { t } = useTextContext();
  const stateOptions = useMemo(() => listStateOptions(t), [t]);
  const countryOptions = MARKET_COUNTRIES.map(code => ({
    value: code,
    label: t(`countries.${code}`),
    caption: t(`currencies.${getMarketCurrency(code)}`),
  }));
  const countryInput = (
    <ChoiceInput
      label={t('markets.country')}
      options={countryOptions}
      value={country}
      error={countryError}
      SheetComponent={CountrySheetComponent}
      onChange={value => onChange({ country: value, state: null })}
    />
  );
  const changeState = value => onChange({ country, state: value });

  // "England and Northern Ireland" needs a row of its own.
  if (country === 'UK') {
    return (
      <>
        {countryInput}
        <ChoiceInput
          label={t('markets.nation')}
          options={listNationOptions(t)}
          value={state}
          onChange={changeState}
        />
      </>
    );
  }
  return (
    <InputRow>
      {countryInput}
      {country === 'US' && (
        <ChoiceInput
          label={t('markets.state')}
          options={stateOptions}
          value={state}
          error={stateError}
          hint={stateHint}
          onChange={changeState}
        />
      )}
    </InputRow>
  );
}
