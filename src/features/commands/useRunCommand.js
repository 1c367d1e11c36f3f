import { useNavigation } from '@react-navigation/native';
import { showTab, useSheetStack } from '../../components';
import { useStores } from '../../stores/AppContext';
import { useCopyPrice } from '../build/useCopyPrice';
import { useStartNewBuild } from '../build/useStartNewBuild';
import { usePrintBuild } from '../documents/usePrintBuild';
import { useSaveBuild } from '../history/useSaveBuild';
import { usePro } from '../pro';
import { getCommandProFeature } from './commandTable';

/** Returns `runCommand(commandId)`, which applies the Pro gate first. */
export function useRunCommand() {
  const navigation = useNavigation();
  const stores = useStores();
  const { requirePro } = usePro();
  const copyPrice = useCopyPrice();
  const startNewBuild = useStartNewBuild();

  const handlers = {
    newBuild() {
      startNewBuild();
      showTab(navigation, 'Build');
    },
    saveBuild: useSaveBuild(),
    importPriceList: () => navigation.navigate('PriceListImport'),
    printBuild: usePrintBuild(),
    copyShelfPrice() {
      const { shelfPrice, currency } = stores.pricing.getState().result;
      copyPrice(shelfPrice, currency);
    },
    compareMarkets: () => navigation.navigate('Compare'),
    openSettings: () => showTab(navigation, 'Settings'),
    closeSheet: useSheetStack(state => state.closeTopSheet),
  };

  return function runCommand(commandId) {
    const proFeature = getCommandProFeature(commandId);
    if (!proFeature || requirePro(proFeature)) {
      handlers[commandId]();
    }
  };
}
