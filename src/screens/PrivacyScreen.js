import { useTranslation } from 'react-i18next';
import { Screen } from '../components';
import { PrivacyStatement } from '../features/settings/PrivacyStatement';

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('about.privacy.title')}
      subtitle={t('about.privacy.summary')}
    >
      <PrivacyStatement />
    </Screen>
  );
}
