import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { showToast } from '../../components';
import { useTextContext } from '../../i18n';
import { useStores } from '../../stores/AppContext';

/** Returns a function that sets a pack on the current build and leaves the scanner. A null count keeps the build's. */
export function useApplyPack() {
  const { t, format } = useTextContext();
  const navigation = useNavigation();
  const stores = useStores();

  return useCallback(
    ({ units, sizeMl }) => {
      const { build, updateBuild } = stores.build.getState();
      const pack = { units: units ?? build.units ?? 1, sizeMl };
      updateBuild(pack);
      navigation.goBack();
      showToast({
        message: t('scanner.packSet', { pack: format.formatPack(pack) }),
        onUndo: () => updateBuild({ units: build.units, sizeMl: build.sizeMl }),
      });
    },
    [format, navigation, stores, t],
  );
}
