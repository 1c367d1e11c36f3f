import { AppText, Card, ChoiceInput } from '../../../components';
import { useTextContext } from '../../../i18n';
import { PriceUnitControl } from '../rows/PriceUnitControl';
import { ColumnInput } from './ColumnInput';

/** Asks how to read a price such as '1,250', by showing both readings. */
function DecimalSeparatorInput({ mapping, onChange }) {
  const { t, format } = useTextContext();
  const [, whole, separator, fraction] = /(\d+)([.,])(\d{3})/.exec(
    mapping.ambiguousText,
  );
  const options = [
    {
      value: separator === ',' ? '.' : ',',
      label: t('priceLists.import.readAsThousands', {
        amount: whole + fraction,
      }),
    },
    {
      value: separator,
      label: t('priceLists.import.readAsDecimals', {
        amount: format.formatNumber(`${whole}.${fraction}`),
      }),
    },
  ];
  return (
    <ChoiceInput
      label={t('priceLists.import.separatorQuestion', {
        text: mapping.ambiguousText,
      })}
      options={options}
      value={mapping.decimalSeparator}
      error={
        mapping.decimalSeparator
          ? undefined
          : t('priceLists.import.separatorRequired')
      }
      onChange={onChange}
    />
  );
}

export function PriceCard({
  columns,
  mapping,
  onSelectColumn,
  onUpdateMapping,
}) {
  const { t } = useTextContext();
  const isGuess =
    !mapping.isPriceUnitStated && mapping.columns.priceUnit === null;
  return (
    <Card icon="cash-multiple" title={t('priceLists.import.prices')}>
      <ColumnInput
        field="price"
        columns={columns}
        value={mapping.columns.price}
        onChange={columnIndex => onSelectColumn('price', columnIndex)}
      />
      {mapping.ambiguousText && (
        <DecimalSeparatorInput
          mapping={mapping}
          onChange={decimalSeparator => onUpdateMapping({ decimalSeparator })}
        />
      )}
      <PriceUnitControl
        isProminent
        value={mapping.priceUnit}
        onChange={priceUnit =>
          onUpdateMapping({ priceUnit, isPriceUnitStated: true })
        }
      />
      {isGuess && (
        <AppText variant="caption" color="warning">
          {t('priceLists.import.priceUnitGuessed')}
        </AppText>
      )}
    </Card>
  );
}
