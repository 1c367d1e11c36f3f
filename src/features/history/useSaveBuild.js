import { showToast } from '../../components';
import { useTextContext } from '../../i18n';
import { useStores } from '../../stores/AppContext';
import { describeNoPrice } from '../build/describeNoPrice';

/** Returns a function that saves the current build to history, or says why not. */
export function useSaveBuild() {
  const text = useTextContext();
  const { history, pricing, pro, storageFaults } = useStores();
  return function saveBuild() {
    if (!pro.getState().requirePro('history')) {
      return;
    }
    if (history.getState().saveCurrentBuild()) {
      // A failed write is reported by StorageFaultBanner.
      if (storageFaults.getState().unsavedCount === 0) {
        showToast({ message: text.t('history.saved') });
      }
      return;
    }
    const { result } = pricing.getState();
    const reason = result
      ? describeNoPrice(result, text)
      : text.t('trading.noMarket.title');
    showToast({
      message: text.t('history.notSaved', { reason }),
      isError: true,
    });
  };
}
