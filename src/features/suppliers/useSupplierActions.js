import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import { applySupplierTerms } from '../../domain/pricing';
import { useStores } from '../../stores/AppContext';

/** Returns `applySupplier` and `deleteSupplier`, which both offer an undo. */
export function useSupplierActions() {
  const { t } = useTranslation();
  const stores = useStores();

  function showUndoToast(message, onPress) {
    showToast({ message, action: { label: t('common.undo'), onPress } });
  }

  return {
    applySupplier(supplier) {
      const { build, editBuild, openBuild } = stores.build.getState();
      editBuild((current, context) =>
        applySupplierTerms(current, supplier, context),
      );
      showUndoToast(t('suppliers.applied', { name: supplier.name }), () =>
        openBuild(build),
      );
    },

    deleteSupplier(supplier) {
      const { deleteSupplier, saveSupplier } = stores.suppliers.getState();
      deleteSupplier(supplier.id);
      showUndoToast(t('suppliers.deleted', { name: supplier.name }), () =>
        saveSupplier(supplier),
      );
    },
  };
}
