import { useTranslation } from 'react-i18next';
import { AppText, Card, Notice } from '../../components';
import { PurchaseButtons } from './PurchaseButtons';
import { usePro } from './usePro';

export function ProCard() {
  const { t } = useTranslation();
  const { isPro } = usePro();
  return (
    <Card icon="crown-outline" title={t('pro.name')}>
      {isPro ? (
        <Notice tone="success" message={t('pro.active')} />
      ) : (
        <>
          <AppText color="secondaryText">{t('pro.summary')}</AppText>
          <PurchaseButtons />
        </>
      )}
    </Card>
  );
}
