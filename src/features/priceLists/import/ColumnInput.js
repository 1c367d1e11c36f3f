import { useTranslation } from 'react-i18next';
import { ChoiceInput } from '../../../components';

const REQUIRED_FIELDS = ['name', 'price'];
const MAX_SAMPLE_LENGTH = 32;

const shortenSample = text =>
  text.length > MAX_SAMPLE_LENGTH
    ? `${text.slice(0, MAX_SAMPLE_LENGTH - 1)}…`
    : text;

/** Chooses the column of one field from `columns`, and shows that column's sample values. */
export function ColumnInput({ field, columns, value, onChange }) {
  const { t } = useTranslation();
  const isRequired = REQUIRED_FIELDS.includes(field);
  const options = columns.map(({ index, label, samples }) => ({
    value: index,
    label: label || t('priceLists.import.columnNumber', { number: index + 1 }),
    caption: samples.map(shortenSample).join(' · '),
  }));
  const noColumn = { value: null, label: t('priceLists.import.noColumn') };
  return (
    <ChoiceInput
      label={t(`priceLists.import.fields.${field}`)}
      options={isRequired ? options : [noColumn, ...options]}
      value={value}
      hint={options.find(option => option.value === value)?.caption}
      error={
        isRequired && value === null
          ? t('priceLists.import.columnRequired')
          : undefined
      }
      onChange={onChange}
    />
  );
}
