import { Screen } from '../../components';
import { useAppStore } from '../../stores/AppContext';
import { ProLockedView, usePro } from '../pro';
import { NoMarketView } from './NoMarketView';

/**
 * Renders `children`, a screen that works on the current build, once a market
 * exists and `proFeature`, if given, is unlocked.
 */
export function BuildToolGate({ title, proFeature, children }) {
  const { isPro } = usePro();
  const hasMarket = useAppStore('pricing', state => state.input !== null);
  const isLocked = Boolean(proFeature) && !isPro;
  if (hasMarket && !isLocked) {
    return children;
  }
  return (
    <Screen title={title}>
      {isLocked ? <ProLockedView feature={proFeature} /> : <NoMarketView />}
    </Screen>
  );
}
