import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { serializeMapping } from '../../../domain/priceList';
import { useStores } from '../../../stores/AppContext';

/** Returns a function that saves the list, keeps the mapping with its supplier, and opens the list. */
export function useSaveImport() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();

  return ({ draft, market, rows }) => {
    const { layout, mapping, terms } = draft;
    const { suppliers, saveSupplier } = stores.suppliers.getState();
    const supplier = suppliers.find(({ id }) => id === draft.supplier?.id);
    if (supplier) {
      saveSupplier({
        ...supplier,
        columnMapping: serializeMapping(layout, mapping),
      });
    }
    const name =
      draft.name.trim() || supplier?.name || t('priceLists.untitled');
    const listId = stores.priceLists
      .getState()
      .addList({ name, marketId: market.id, terms, rows });
    navigation.replace('PriceList', { listId });
  };
}
