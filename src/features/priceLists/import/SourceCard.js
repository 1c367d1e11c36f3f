import { useNavigation } from '@react-navigation/native';
import { Button, Card, ChoiceInput, LabeledInput } from '../../../components';
import { useTextContext } from '../../../i18n';
import { useAppStore } from '../../../stores/AppContext';
import { describeSupplierTerms } from '../../suppliers/describeSupplierTerms';
import { MAX_LIST_NAME_LENGTH } from '../terms/TermsSheet';
import { selectLayout, selectSupplier } from './importDraft';

/** The list's name, its supplier and, for a workbook with several, its sheet. */
export function SourceCard({ draft, layouts, context, onEdit }) {
  const text = useTextContext();
  const { t } = text;
  const navigation = useNavigation();
  const suppliers = useAppStore('suppliers', state => state.suppliers);
  const supplierOptions = suppliers.map(supplier => ({
    value: supplier.id,
    label: supplier.name,
    caption: describeSupplierTerms(supplier, text),
  }));
  const sheetOptions = layouts.map(({ sheet }, index) => ({
    value: index,
    label: sheet.name,
    caption: t('priceLists.import.rowCount', { count: sheet.rows.length }),
  }));
  const supplierHintKey = draft.isMappingRestored
    ? 'mappingRestored'
    : 'mappingWillBeKept';

  function changeSupplier(supplierId) {
    const supplier = suppliers.find(({ id }) => id === supplierId) ?? null;
    onEdit(current => selectSupplier(current, supplier, context));
  }

  return (
    <Card>
      <LabeledInput
        label={t('priceLists.listName')}
        placeholder={t('common.optional')}
        maxLength={MAX_LIST_NAME_LENGTH}
        value={draft.name}
        onChange={name => onEdit(current => ({ ...current, name }))}
      />
      {suppliers.length > 0 && (
        <ChoiceInput
          label={t('priceLists.import.supplier')}
          options={[
            { value: null, label: t('common.none') },
            ...supplierOptions,
          ]}
          value={draft.supplier?.id ?? null}
          hint={t(`priceLists.import.${supplierHintKey}`)}
          onChange={changeSupplier}
        />
      )}
      {suppliers.length === 0 && (
        <Button
          label={t('priceLists.import.addSupplier')}
          icon="plus"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('SupplierEditor')}
        />
      )}
      {layouts.length > 1 && (
        <ChoiceInput
          label={t('priceLists.import.sheet')}
          options={sheetOptions}
          value={layouts.indexOf(draft.layout)}
          hint={t('priceLists.import.sheetHint', { count: layouts.length })}
          onChange={index =>
            onEdit(current => selectLayout(current, layouts[index], context))
          }
        />
      )}
    </Card>
  );
}
