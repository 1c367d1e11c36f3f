import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Notice, Sheet, showToast } from '../../components';
import { useAppStore } from '../../stores/AppContext';
import { ProFeatureList } from './ProFeatureList';
import { PRO_FEATURE_ICONS } from './proFeatures';
import { PurchaseButtons } from './PurchaseButtons';

export function UpgradeSheet() {
  const { t } = useTranslation();
  const {
    isPro,
    requestedFeature: feature,
    closeUpgradeSheet,
  } = useAppStore('pro');

  useEffect(() => {
    if (isPro && feature) {
      closeUpgradeSheet();
      showToast({ message: t('pro.unlocked') });
    }
  }, [isPro, feature, closeUpgradeSheet, t]);

  return (
    <Sheet
      isOpen={feature !== null}
      title={t('pro.name')}
      subtitle={t('pro.tagline')}
      footer={<PurchaseButtons />}
      onClose={closeUpgradeSheet}
    >
      <Notice
        tone="accent"
        icon={PRO_FEATURE_ICONS[feature]}
        title={t(`pro.features.${feature}.title`)}
        message={t(`pro.features.${feature}.description`)}
      />
      <AppText variant="label" color="secondaryText">
        {t('pro.alsoIncluded')}
      </AppText>
      <ProFeatureList excludedFeature={feature} />
    </Sheet>
  );
}
