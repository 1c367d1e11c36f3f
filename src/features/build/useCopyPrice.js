import { reportFailure, showToast } from '../../components';
import { useTextContext } from '../../i18n';
import { useServices } from '../../stores/AppContext';

/** Returns a function that copies a price as a bare number, ready for a cell. */
export function useCopyPrice() {
  const { t, format } = useTextContext();
  const { clipboard } = useServices();
  return async function copyPrice(amount, currency) {
    try {
      await clipboard.copyText(format.formatPlainNumber(amount));
      const price = format.formatMoney(amount, currency);
      showToast({ message: t('build.copied', { price }) });
    } catch (error) {
      reportFailure(t('build.copyFailed'), error);
    }
  };
}
