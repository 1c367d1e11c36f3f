import { useState } from 'react';
import { showToast } from '../../components';
import {
  createMarket,
  describeError,
  getWholesaleMargin,
  listControlInputs,
  MARKET_COUNTRIES,
} from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { useAppStore, useServices } from '../../stores/AppContext';
import { setControlAmount, validateMarketForm } from './controlAmounts';

const DEFAULT_GP_PERCENT = '30';

function createInitialValues(deviceCountry) {
  const country = deviceCountry === 'GB' ? 'UK' : deviceCountry;
  return {
    name: '',
    country: MARKET_COUNTRIES.includes(country) ? country : null,
    state: null,
    costStart: 'beforeExcise',
    wholesaleMarginPercent: null,
    gpPercent: DEFAULT_GP_PERCENT,
    controlAmounts: {},
  };
}

function createFormMarket({ controlAmounts, name, ...fields }, context) {
  const { rateSet, date } = context;
  const market = createMarket({ ...fields, name: name.trim(), rateSet });
  return listControlInputs(market, rateSet, date).reduce(
    (edited, controlInput) =>
      setControlAmount(
        edited,
        controlInput,
        controlAmounts[controlInput.id] ?? null,
        context,
      ),
    market,
  );
}

/** Returns the errors of `market`, each under the name of its form field. */
function validateForm(market, context) {
  if (!market) {
    return [{ field: 'country', code: 'required' }];
  }
  const marginIndex = market.steps.indexOf(getWholesaleMargin(market));
  const formFields = {
    [`steps.${marginIndex}.value`]: 'wholesaleMarginPercent',
    'gpTiers.0.gpPercent': 'gpPercent',
  };
  return validateMarketForm(market, context).map(error => ({
    ...error,
    field: formFields[error.field] ?? error.field,
  }));
}

/** The state of the form that creates a market, on first run and later. */
export function useNewMarketForm() {
  const text = useTextContext();
  const { locale } = useServices();
  const rateSet = useAppStore('rates', state => state.rateSet);
  const date = useAppStore('calendar', state => state.today);
  const addMarket = useAppStore('markets', state => state.addMarket);
  const [initialValues] = useState(() =>
    createInitialValues(locale.getCountry()),
  );
  const [values, setValues] = useState(initialValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const market = values.country && createFormMarket(values, { rateSet, date });
  const errors = validateForm(market, { rateSet, date });
  const controlInputs = market ? listControlInputs(market, rateSet, date) : [];

  function getError(field) {
    const error = errors.find(other => other.field === field);
    const isShown = error && (hasSubmitted || error.code !== 'required');
    return isShown ? describeError(error, text) : undefined;
  }

  /** Saves the market and returns it, or returns null if it was not saved. */
  function submitForm() {
    setHasSubmitted(true);
    if (errors.length > 0) {
      showToast({ message: text.t('markets.fixErrors'), isError: true });
      return null;
    }
    return addMarket(market) ? market : null;
  }

  return {
    values,
    market,
    controlInputs: controlInputs.filter(({ isRequired }) => isRequired),
    hasChanges: values !== initialValues,
    updateValues: fields => setValues(current => ({ ...current, ...fields })),
    getError,
    submitForm,
  };
}
