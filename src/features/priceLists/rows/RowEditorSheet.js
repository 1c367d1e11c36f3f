import { useState } from 'react';
import {
  Button,
  DecimalInput,
  FormSheet,
  InputRow,
  LabeledInput,
  Notice,
  OriginInput,
  PackInput,
} from '../../../components';
import { correctRow, isValidRow } from '../../../domain/priceList';
import { useTextContext } from '../../../i18n';
import {
  describePackError,
  describeRowErrors,
  describeValueError,
} from './describeRowErrors';
import { PriceUnitControl } from './PriceUnitControl';
import { ProductTypeInput } from './ProductTypeInput';

/** `onSave(row, changes)` receives changes that make the row valid. */
export function RowEditorSheet({ row, currency, onSave, onClose }) {
  const text = useTextContext();
  const { t } = text;
  const [changes, setChanges] = useState({});
  const draft = { ...row, ...changes };
  const updateFields = fields =>
    setChanges(previous => ({ ...previous, ...fields }));
  const bindField = field => ({
    value: draft[field],
    onChange: value => updateFields({ [field]: value }),
  });
  const hasName = draft.name.trim() !== '';

  function saveRow() {
    onClose();
    onSave(row, changes);
  }

  return (
    <FormSheet
      hasChanges={Object.keys(changes).length > 0}
      isOpen
      title={t('priceLists.rowNumber', { number: row.rowNumber })}
      footer={
        <Button
          label={t('priceLists.saveRow')}
          isDisabled={!hasName || !isValidRow(correctRow(row, changes))}
          onPress={saveRow}
        />
      }
      onClose={onClose}
    >
      {!isValidRow(row) && (
        <Notice
          tone="warning"
          title={describeRowErrors(row, text)}
          message={row.sourceText}
        />
      )}
      <LabeledInput
        label={t('build.productName')}
        error={hasName ? undefined : t('priceLists.rowErrors.name.missing')}
        {...bindField('name')}
      />
      <InputRow weights={[3, 2]}>
        <PackInput
          units={draft.units}
          sizeMl={draft.sizeMl}
          error={describePackError(draft, text)}
          onChange={updateFields}
        />
        <DecimalInput
          label={t('build.abv')}
          suffix="%"
          error={describeValueError('abv', draft.abv, text)}
          {...bindField('abv')}
        />
      </InputRow>
      <DecimalInput
        label={t('priceLists.columns.cost')}
        currency={currency}
        error={describeValueError('price', draft.price, text)}
        {...bindField('price')}
      />
      <PriceUnitControl {...bindField('priceUnit')} />
      <InputRow>
        <ProductTypeInput {...bindField('productType')} />
        <OriginInput {...bindField('originCountry')} />
      </InputRow>
    </FormSheet>
  );
}
