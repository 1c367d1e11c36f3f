import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DiscardGuard, Screen } from '../../components';
import { useStores } from '../../stores/AppContext';
import { createSupplier } from '../../stores/createSuppliersStore';
import { finishDraft, getBuildTerms, validateDraft } from './supplierDraft';
import { SupplierFields } from './SupplierFields';
import { useSupplierActions } from './useSupplierActions';

/**
 * Edits the supplier `supplierId`, or a new one. With `isForBuild`, a new one
 * starts from the current build's terms and is applied to it on Save.
 */
export function SupplierEditor({ supplierId, isForBuild }) {
  const { t } = useTranslation();
  const stores = useStores();
  const { applySupplier, deleteSupplier } = useSupplierActions();
  const [savedSupplier] = useState(() =>
    stores.suppliers.getState().suppliers.find(({ id }) => id === supplierId),
  );
  const [initialDraft] = useState(
    () =>
      savedSupplier ??
      createSupplier(
        isForBuild && getBuildTerms(stores.build.getState().build),
      ),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const errors = validateDraft(draft);

  function saveDraft() {
    setHasSubmitted(true);
    if (errors.length > 0) {
      return;
    }
    const supplier = finishDraft(draft);
    stores.suppliers.getState().saveSupplier(supplier);
    if (isForBuild) {
      applySupplier(supplier);
    }
    setIsFinished(true);
  }

  return (
    <Screen
      title={t(savedSupplier ? 'suppliers.edit' : 'suppliers.new')}
      subtitle={savedSupplier?.name}
      footer={
        <Button
          label={t(isForBuild ? 'suppliers.saveAndApply' : 'common.save')}
          icon="check"
          onPress={saveDraft}
        />
      }
    >
      <SupplierFields
        draft={draft}
        errors={errors.filter(({ field }) => hasSubmitted || field !== 'name')}
        onChange={setDraft}
      />
      {savedSupplier && (
        <Button
          label={t('suppliers.delete')}
          icon="trash-can-outline"
          variant="danger"
          onPress={() => {
            deleteSupplier(savedSupplier);
            setIsFinished(true);
          }}
        />
      )}
      <DiscardGuard
        hasChanges={!isEqual(draft, initialDraft)}
        isFinished={isFinished}
      />
    </Screen>
  );
}
