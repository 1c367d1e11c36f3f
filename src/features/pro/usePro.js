import { useAppStore } from '../../stores/AppContext';

/**
 * Returns `isPro`, and `requirePro(feature)`, which returns true with Pro and
 * otherwise opens the upgrade sheet. `feature` is a key of PRO_FEATURE_ICONS.
 */
export function usePro() {
  const isPro = useAppStore('pro', state => state.isPro);
  const requirePro = useAppStore('pro', state => state.requirePro);
  return { isPro, requirePro };
}
