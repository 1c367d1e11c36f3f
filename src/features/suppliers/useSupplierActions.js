import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import { applySupplierTerms } from '../../domain/pricing';
import { useStores } from '../../stores/AppContext';
import { showBuildUndoToast } from '../build/showBuildUndoToast';

/** Returns `applySupplier` and `deleteSupplier`, which both offer an undo. */
export function useSupplierActions() {
  const { t } = useTranslation();
  const stores = useStores();

  return {
    applySupplier(supplier) {
      const { build, editBuild, openBuild } = stores.build.getState();
      editBuild((current, context) =>
        applySupplierTerms(current, supplier, context),
      );
      showBuildUndoToast(stores.build, {
        message: t('suppliers.applied', { name: supplier.name }),
        onUndo: () => openBuild(build),
      });
    },

    deleteSupplier(supplier) {
      const { deleteSupplier, saveSupplier } = stores.suppliers.getState();
      deleteSupplier(supplier.id);
      showToast({
        message: t('suppliers.deleted', { name: supplier.name }),
        onUndo: () => saveSupplier(supplier),
      });
    },
  };
}
