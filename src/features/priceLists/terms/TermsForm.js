import {
  BasisControl,
  CurrencyInput,
  DecimalInput,
  DiscountsInput,
  InputRow,
  ModeControl,
  OriginInput,
} from '../../../components';
import {
  getConversion,
  setBasis,
  setBuildFields,
  setBuyCurrency,
  setExchangeRate,
  setMode,
  setOrigin,
  validateBuild,
} from '../../../domain/pricing';
import { useTextContext } from '../../../i18n';
import { useAppStore } from '../../../stores/AppContext';
import { describeFieldError } from '../../build/useBuildField';
import { ExchangeRateInput } from '../../exchangeRates/ExchangeRateInput';

/**
 * Edits what all rows of a list share. `onEdit` receives a function from terms to
 * terms. `needsOrigin` is false when every row has an origin of its own.
 */
export function TermsForm({ terms, market, needsOrigin, onEdit }) {
  const text = useTextContext();
  const { t } = text;
  const exchangeRates = useAppStore(
    'exchangeRates',
    state => state.exchangeRates,
  );
  const errors = validateBuild(terms, market);
  const getError = field => describeFieldError({ errors }, field, text);
  const bindField = field => ({
    value: terms[field],
    error: getError(field),
    onChange: value =>
      onEdit(current => setBuildFields(current, { [field]: value })),
  });
  const editWith = setField => value =>
    onEdit(
      current => setField(current, value, { market, exchangeRates }).build,
    );
  const perCase = t('common.perCase');

  return (
    <>
      <InputRow weights={[2, 3]}>
        <CurrencyInput
          value={terms.buyCurrency}
          onChange={editWith(setBuyCurrency)}
        />
        {terms.buyCurrency !== market.currency && (
          <ExchangeRateInput
            conversion={getConversion(terms)}
            error={getError('fxRate')}
            onChange={exchangeRate =>
              onEdit(current => setExchangeRate(current, exchangeRate))
            }
          />
        )}
      </InputRow>
      <BasisControl value={terms.basis} onChange={editWith(setBasis)} />
      {terms.basis === 'EXW' && (
        <DecimalInput
          label={t('build.freightToPort')}
          currency={terms.buyCurrency}
          suffix={perCase}
          {...bindField('freightToPort')}
        />
      )}
      <DiscountsInput
        discounts={terms.discounts}
        errors={terms.discounts.map((discount, index) =>
          getError(`discounts.${index}`),
        )}
        onChange={bindField('discounts').onChange}
      />
      <ModeControl
        market={market}
        value={terms.mode}
        onChange={mode => onEdit(current => setMode(current, mode))}
      />
      <OriginInput
        label={t('priceLists.terms.origin')}
        value={terms.originCountry}
        error={needsOrigin ? getError('originCountry') : undefined}

        onChange={editWith(setOrigin)}
      />
      <InputRow>
        <DecimalInput
          label={t('build.freight')}
          currency={market.currency}
          suffix={perCase}
          {...bindField('freightPerCase')}
        />
        <DecimalInput
          label={t('build.depletion')}
          currency={market.currency}
          suffix={perCase}
          {...bindField('depletionPerCase')}
        />
      </InputRow>
    </>
  );
}
