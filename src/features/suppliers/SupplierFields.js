import {
  BasisControl,
  Card,
  CurrencyInput,
  DecimalInput,
  DiscountsInput,
  InputRow,
  LabeledInput,
  OriginInput,
} from '../../components';
import { useTextContext } from '../../i18n';
import { describeFieldError } from '../build/useBuildField';

const MAX_NAME_LENGTH = 120;

export function SupplierFields({ draft, errors, onChange }) {
  const text = useTextContext();
  const { t } = text;

  const getError = field => describeFieldError({ errors }, field, text);

  const getInputProps = field => ({
    value: draft[field],
    error: getError(field),
    onChange: value => onChange({ ...draft, [field]: value }),
  });

  return (
    <>
      <Card icon="truck-outline" title={t('suppliers.supplier')}>
        <LabeledInput
          label={t('suppliers.name')}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          {...getInputProps('name')}
          error={getError('name') && t('suppliers.nameRequired')}
        />
        <OriginInput
          hint={t('suppliers.originHint')}
          {...getInputProps('tariffOrigin')}
        />
      </Card>
      <Card
        icon="cash-multiple"
        title={t('suppliers.terms')}
        accessory={
          <BasisControl
            isContentSized
            value={draft.basis}
            onChange={basis => onChange({ ...draft, basis })}
          />
        }
      >
        <InputRow>
          <CurrencyInput {...getInputProps('currency')} />
          {draft.basis === 'EXW' && (
            <DecimalInput
              label={t('build.freightToPort')}
              currency={draft.currency}
              suffix={t('common.perCase')}
              {...getInputProps('freightToPort')}
            />
          )}
        </InputRow>
        <DiscountsInput
          discounts={draft.discounts}
          errors={draft.discounts.map((_, index) =>
            getError(`discounts.${index}`),
          )}
          onChange={discounts => onChange({ ...draft, discounts })}
        />
      </Card>
    </>
  );
}
