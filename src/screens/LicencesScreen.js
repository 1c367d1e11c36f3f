import { useTranslation } from 'react-i18next';
import { Screen } from '../components';
import { LicenceList } from '../features/settings/LicenceList';

export function LicencesScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      isScrollable={false}
      title={t('about.licences.title')}
      subtitle={t('about.licences.subtitle')}
    >
      <LicenceList />
    </Screen>
  );
}
