import { Button, Notice } from '../../components';
import { useTextContext } from '../../i18n';
import { useAppStore, useServices } from '../../stores/AppContext';

function useStatusNotice() {
  const { t, format } = useTextContext();
  const { provider } = useServices().syncStore;
  const { status, errorCode, lastSyncedAt } = useAppStore(
    'sync',
    state => state,
  );
  const lastSync = lastSyncedAt
    ? t('sync.lastSynced', { time: format.formatDateTime(lastSyncedAt) })
    : t('sync.neverSynced');

  if (status === 'syncing' || status === 'synced') {
    return {
      tone: status === 'synced' ? 'success' : 'neutral',
      message: lastSync,
    };
  }
  const explanation =
    status === 'failed'
      ? t(`sync.errors.${errorCode}`)
      : t(`sync.providers.${provider}.${status}`);
  return { tone: 'warning', message: `${explanation}\n${lastSync}` };
}

/** The state of sync while its switch is on, and the action that it offers. */
export function SyncStatus() {
  const { t } = useTextContext();
  const { provider } = useServices().syncStore;
  const { status, signIn, synchronize } = useAppStore('sync', state => state);
  const notice = useStatusNotice();
  return (
    <>
      <Notice title={t(`sync.statuses.${status}`)} {...notice} />
      {status === 'signedOut' ? (
        <Button
          variant="secondary"
          icon="login"
          label={t(`sync.providers.${provider}.signIn`)}
          onPress={signIn}
        />
      ) : (
        <Button
          variant="secondary"
          icon="sync"
          label={t('sync.syncNow')}
          isLoading={status === 'syncing'}
          onPress={() => synchronize()}
        />
      )}
    </>
  );
}
