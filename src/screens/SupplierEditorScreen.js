import { useTranslation } from 'react-i18next';
import { Screen } from '../components';
import { ProLockedView, usePro } from '../features/pro';
import { SupplierEditor } from '../features/suppliers/SupplierEditor';

export function SupplierEditorScreen({ route }) {
  const { t } = useTranslation();
  const { isPro } = usePro();
  return isPro ? (
    <SupplierEditor {...route.params} />
  ) : (
    <Screen title={t('suppliers.supplier')}>
      <ProLockedView feature="suppliers" />
    </Screen>
  );
}
