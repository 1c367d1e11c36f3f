import { useTranslation } from 'react-i18next';
import { IconButton, Screen } from '../components';
import { ProLockedView, usePro } from '../features/pro';
import { SupplierList } from '../features/suppliers/SupplierList';
import { useAppStore } from '../stores/AppContext';

export function SuppliersScreen({ navigation }) {
  const { t } = useTranslation();
  const { isPro } = usePro();
  const hasSuppliers = useAppStore(
    'suppliers',
    state => state.suppliers.length > 0,
  );
  const addSupplier = () => navigation.navigate('SupplierEditor');
  return (
    <Screen
      title={t('suppliers.title')}
      subtitle={t('suppliers.subtitle')}
      actions={
        isPro &&
        hasSuppliers && (
          <IconButton
            icon="plus"
            variant="accent"
            label={t('suppliers.new')}
            onPress={addSupplier}
          />
        )
      }
    >
      {isPro ? (
        <SupplierList onAdd={addSupplier} />
      ) : (
        <ProLockedView feature="suppliers" />
      )}
    </Screen>
  );
}
