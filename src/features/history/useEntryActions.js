import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { showTab, showToast } from '../../components';
import { getProductName } from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { useStores } from '../../stores/AppContext';
import { useCopyPrice } from '../build/useCopyPrice';
import { compareWithToday } from './compareWithToday';
import { formatSavedPrice, getOutletPrice } from './describeEntry';

/**
 * Returns the actions on an entry. `priceChange` is set, until `showBuild` is
 * called, when a restored build no longer has the price that it was saved with.
 */
export function useEntryActions() {
  const { t, format } = useTextContext();
  const navigation = useNavigation();
  const { history, markets, pricing } = useStores();
  const copyPrice = useCopyPrice();
  const [priceChange, setPriceChange] = useState(null);

  function showBuild() {
    setPriceChange(null);
    showTab(navigation, 'Build');
  }

  function openEntry(entry) {
    // A build needs a market, so with none left its own comes back.
    if (markets.getState().markets.length === 0) {
      markets.getState().addMarket(entry.marketSnapshot);
    }
    history.getState().openEntry(entry);
    const causes = compareWithToday(entry, pricing.getState());
    if (Object.values(causes).includes(true)) {
      setPriceChange({ entry, ...causes, ...pricing.getState() });
      return;
    }
    showBuild();
    showToast({
      message: t('history.unchanged', {
        price: formatSavedPrice(getOutletPrice(entry), entry, format),
      }),
    });
  }

  function restoreMarket(entry) {
    markets.getState().addMarket(entry.marketSnapshot);
    openEntry(entry);
  }

  function deleteEntry(entry) {
    history.getState().deleteEntry(entry.id);
    showToast({
      message: t('history.deleted', {
        name: getProductName(entry.buildSnapshot, { t }),
      }),
      onUndo: () => history.getState().saveEntry(entry),
    });
  }

  function listMenuActions(entry) {
    const price = getOutletPrice(entry);
    return [
      {
        title: t('common.open'),
        icon: 'calculator-variant-outline',
        onPress: () => openEntry(entry),
      },
      price && {
        title: t(`build.copy.${entry.buildSnapshot.outlet}`),
        icon: 'content-copy',
        onPress: () => copyPrice(price, entry.results.currency),
      },
      {
        title: t('common.delete'),
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => deleteEntry(entry),
      },
    ].filter(Boolean);
  }

  return {
    priceChange,
    showBuild,
    openEntry,
    restoreMarket,
    deleteEntry,
    listMenuActions,
  };
}
