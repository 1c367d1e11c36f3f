import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useAppStore } from '../../stores/AppContext';
import { UpcomingRateNotice } from '../rates/UpcomingRateNotice';
import { ResultNotices } from './ResultNotices';
import { withDeferredPricing } from './withDeferredPricing';

function ModeSwitchNotice() {
  const { t } = useTranslation();
  const isShown = useAppStore('build', state => state.hasSwitchedToDirect);
  const dismissNotice = useAppStore('build', state => state.dismissModeNotice);
  return (
    isShown && (
      <Notice
        tone="accent"
        message={t('build.switchedToDirect')}
        onDismiss={dismissNotice}
      />
    )
  );
}

const LiveResultNotices = withDeferredPricing(ResultNotices);

export function BuildNotices() {
  return (
    <>
      <ModeSwitchNotice />
      <LiveResultNotices />
      <UpcomingRateNotice />
    </>
  );
}
