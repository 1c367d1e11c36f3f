import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, SwitchRow } from '../../components';
import { useAppStore, useServices } from '../../stores/AppContext';
import { spacing } from '../../theme';
import { ProBadge, usePro } from '../pro';
import { SyncStatus } from './SyncStatus';

export function SyncCard() {
  const { t } = useTranslation();
  const { provider } = useServices().syncStore;
  const { requirePro } = usePro();
  const isOn = useAppStore('sync', state => state.status !== 'off');
  const setSyncOn = useAppStore('sync', state => state.setSyncOn);
  return (
    <Card
      isList
      icon="cloud-sync-outline"
      title={t('sync.title')}
      accessory={<ProBadge />}
    >
      <SwitchRow
        title={t(`sync.providers.${provider}.switch`)}
        caption={t(isOn ? 'sync.onCaption' : 'sync.offCaption')}
        isOn={isOn}
        onChange={syncOn => requirePro('sync') && setSyncOn(syncOn)}
      />
      {isOn && (
        <View style={styles.status}>
          <SyncStatus />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.md, paddingBottom: 10 },
});
