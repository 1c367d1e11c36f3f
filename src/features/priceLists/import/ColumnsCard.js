import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, InputRow, SegmentedControl } from '../../../components';
import { ColumnInput } from './ColumnInput';

const OPTIONAL_FIELDS = [
  'pack',
  'units',
  'size',
  'abv',
  'type',
  'origin',
  'producer',
  'vintage',
  'priceUnit',
];

const splitIntoPairs = items =>
  items.flatMap((item, index) =>
    index % 2 === 0 ? [items.slice(index, index + 2)] : [],
  );

/** The product's columns. Fields that have no column appear on request. */
export function ColumnsCard({
  columns,
  mapping,
  onSelectColumn,
  onUpdateMapping,
}) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const fields = OPTIONAL_FIELDS.filter(
    field => isExpanded || mapping.columns[field] !== null,
  );
  const renderInput = field => (
    <ColumnInput
      key={field}
      field={field}
      columns={columns}
      value={mapping.columns[field]}
      onChange={columnIndex => {
        setIsExpanded(isExpanded || columnIndex === null);
        onSelectColumn(field, columnIndex);
      }}
    />
  );
  const abvScale = mapping.strengthScale === 'fraction' ? 'fraction' : 'abv';

  return (
    <Card icon="table-column" title={t('priceLists.import.columns')}>
      {renderInput('name')}
      {splitIntoPairs(fields).map(pair => (
        <InputRow key={pair[0]}>{pair.map(renderInput)}</InputRow>
      ))}
      {mapping.columns.abv !== null && (
        <SegmentedControl
          label={t('priceLists.import.fields.abv')}
          options={[
            { value: abvScale, label: t('priceLists.import.strengthAbv') },
            { value: 'proof', label: t('priceLists.import.strengthProof') },
          ]}
          value={mapping.strengthScale}
          onChange={strengthScale => onUpdateMapping({ strengthScale })}
        />
      )}
      {!isExpanded && (
        <Button
          label={t('priceLists.import.moreColumns')}
          icon="plus"
          variant="secondary"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
