import { showToast } from '../../components';
import { createBuildPdf, getPageSize } from '../../domain/exports';
import { useTextContext } from '../../i18n';
import { useServices, useStores } from '../../stores/AppContext';
import { describeNoPrice } from '../build/describeNoPrice';
import { describeOutletPrices } from '../build/describeOutletPrices';

/** Reads the current build when asked, so that its callers do not render on each keystroke. */
export function useBuildDocuments() {
  const text = useTextContext();
  const stores = useStores();
  const { locale } = useServices();

  /** Returns `{ input, result }`, or shows why there is no price and returns null. */
  function requirePricing() {
    const { input, result } = stores.pricing.getState();
    if (result?.ok) {
      const deals = stores.pro.getState().isPro ? result.deals : [];
      return { input, result: { ...result, deals } };
    }
    const message = result
      ? describeNoPrice(result, text)
      : text.t('documents.errors.noMarket');
    showToast({ message, isError: true });
    return null;
  }

  function createPdfSource({ input, result }) {
    const outletPrices = describeOutletPrices(result, input.build, text);
    const pageSize = getPageSize(locale.getCountry());
    return createBuildPdf({ input, result, outletPrices, pageSize }, text);
  }

  return { requirePricing, createPdfSource };
}
