import { useTranslation } from 'react-i18next';
import { Button, MessageView } from '../../components';
import { PRO_FEATURE_ICONS } from './proFeatures';
import { usePro } from './usePro';

export function ProLockedView({ feature }) {
  const { t } = useTranslation();
  const { requirePro } = usePro();
  return (
    <MessageView
      icon={PRO_FEATURE_ICONS[feature]}
      title={t(`pro.features.${feature}.title`)}
      message={t(`pro.features.${feature}.description`)}
    >
      <Button
        label={t('pro.unlock')}
        icon="lock-open-variant-outline"
        onPress={() => requirePro(feature)}
      />
    </MessageView>
  );
}
