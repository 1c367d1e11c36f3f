import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../components';
import { useAppStore } from '../../stores/AppContext';

export function PurchaseButtons() {
  const { t } = useTranslation();
  const {
    price,
    isPending,
    activeRequest,
    failure,
    purchasePro,
    restorePurchase,
  } = useAppStore('pro');
  return (
    <>
      {failure && (
        <Notice tone="danger" message={t(`pro.outcomes.${failure}`)} />
      )}
      {isPending && !failure && (
        <Notice tone="accent" message={t('pro.outcomes.pending')} />
      )}
      <Button
        label={price ? t('pro.unlockFor', { price }) : t('pro.unlock')}
        isLoading={activeRequest === 'purchase'}
        isDisabled={activeRequest !== null}
        onPress={purchasePro}
      />
      <Button
        label={t('pro.restore')}
        variant="plain"
        isCompact
        isLoading={activeRequest === 'restore'}
        isDisabled={activeRequest !== null}
        onPress={restorePurchase}
      />
    </>
  );
}
