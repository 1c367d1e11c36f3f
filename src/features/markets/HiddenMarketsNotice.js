import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useAppStore } from '../../stores/AppContext';
import { usePro } from '../pro';

export function HiddenMarketsNotice() {
  const { t } = useTranslation();
  const { requirePro } = usePro();
  const hiddenCount = useAppStore('markets', state => state.hiddenCount);
  return (
    hiddenCount > 0 && (
      <Notice
        tone="accent"
        icon="lock-outline"
        message={t('markets.hidden', { count: hiddenCount })}
        action={{
          label: t('pro.unlock'),
          onPress: () => requirePro('markets'),
        }}
      />
    )
  );
}
