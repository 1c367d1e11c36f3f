import { useShallow } from 'zustand/react/shallow';
import { Notice } from '../../components';
import { describeNotice } from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { useAppStore } from '../../stores/AppContext';
import { RateChangeNotice } from '../rates/RateChangeNotice';
import { UpcomingRateNotice } from '../rates/UpcomingRateNotice';

function ModeSwitchNotice() {
  const { t } = useTextContext();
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

export function ResultNotices() {
  const text = useTextContext();
  const messages = useAppStore(
    'pricing',
    useShallow(({ result }) =>
      (result?.notices ?? []).map(notice => describeNotice(notice, text)),
    ),
  );
  return messages.map(message => (
    <Notice key={message} tone="warning" message={message} />
  ));
}

export function BuildNotices() {
  return (
    <>
      <ModeSwitchNotice />
      <ResultNotices />
      <UpcomingRateNotice />
      <RateChangeNotice />
    </>
  );
}
