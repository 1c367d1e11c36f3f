import { Screen } from '../components';
import { HistoryList } from '../features/history/HistoryList';
import { usePro } from '../features/pro';
import { useTextContext } from '../i18n';
import { useAppStore } from '../stores/AppContext';

export function HistoryScreen() {
  const { t, format } = useTextContext();
  const { isPro } = usePro();
  const count = useAppStore('history', state =>
    isPro ? state.listEntryIds().length : 0,
  );
  return (
    <Screen
      title={t('history.title')}
      subtitle={
        count > 0 &&
        t('history.count', { count, number: format.formatNumber(count) })
      }
      isScrollable={false}
      isFullWidth
    >
      <HistoryList />
    </Screen>
  );
}
