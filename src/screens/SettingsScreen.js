import { useTranslation } from 'react-i18next';
import { Screen } from '../components';
import { LibraryCard } from '../features/library/LibraryCard';
import { ProCard } from '../features/pro';
import { RateSetCard } from '../features/rates/RateSetCard';
import { AboutCard } from '../features/settings/AboutCard';
import { BusinessCard } from '../features/settings/BusinessCard';
import { DisplayCard } from '../features/settings/DisplayCard';
import { SyncCard } from '../features/sync/SyncCard';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.Settings')} subtitle={t('settings.subtitle')}>
      <DisplayCard />
      <SyncCard />
      <LibraryCard />
      <RateSetCard />
      <BusinessCard />
      <ProCard />
      <AboutCard />
    </Screen>
  );
}
