import { StackActions, useNavigation } from '@react-navigation/native';
import { nanoid } from 'nanoid/non-secure';
import { showTab, showToast } from '../../components';
import { getMarketName } from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { useStores } from '../../stores/AppContext';

/** The commands on markets that the list, the selector and the editor share. */
export function useMarketActions() {
  const text = useTextContext();
  const { t } = text;
  const navigation = useNavigation();
  const stores = useStores();

  function createMarket({ shouldSelect = false } = {}) {
    if (stores.markets.getState().requireMarketSlot()) {
      navigation.navigate('NewMarket', { shouldSelect });
    }
  }

  function editMarket(market) {
    // `navigate` would reuse an open editor, and drop its unsaved changes.
    navigation.dispatch(
      StackActions.push('MarketEditor', { marketId: market.id }),
    );
  }

  function compareMarkets() {
    if (stores.pro.getState().requirePro('compare')) {
      navigation.navigate('Compare');
    }
  }

  function priceInMarket(market) {
    stores.build.getState().selectMarket(market.id);
    showTab(navigation, 'Build');
  }

  function duplicateMarket(market) {
    const name = t('markets.copyName', { name: getMarketName(market, text) });
    const copy = { ...market, id: nanoid(), name, createdAt: null };
    if (stores.markets.getState().addMarket(copy)) {
      showToast({ message: t('markets.added', { name }) });
    }
  }

  function deleteMarket(market) {
    const buildBefore = stores.build.getState().build;
    stores.markets.getState().deleteMarket(market.id);
    const buildAfter = stores.build.getState().build;

    function undoDeletion() {
      const isBuildUnedited = stores.build.getState().build === buildAfter;
      stores.markets.getState().saveMarket(market);
      // Deleting the build's market moved the build, and replaced its FX rate.
      if (isBuildUnedited && buildBefore.marketId === market.id) {
        stores.build.getState().openBuild(buildBefore);
      }
    }

    showToast({
      message: t('markets.deleted', { name: getMarketName(market, text) }),
      onUndo: undoDeletion,
    });
  }

  function getMenuActions(market) {
    return [
      { title: t('markets.priceHere'), onPress: () => priceInMarket(market) },
      { title: t('common.edit'), onPress: () => editMarket(market) },
      { title: t('common.duplicate'), onPress: () => duplicateMarket(market) },
      {
        title: t('common.delete'),
        isDestructive: true,
        onPress: () => deleteMarket(market),
      },
    ];
  }

  return {
    priceInMarket,
    createMarket,
    editMarket,
    compareMarkets,
    duplicateMarket,
    deleteMarket,
    getMenuActions,
  };
}
