import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import { useStores } from '../../stores/AppContext';

/** Returns a function that clears the build and offers to bring it back. */
export function useStartNewBuild() {
  const { t } = useTranslation();
  const stores = useStores();
  return function startNewBuild() {
    const state = stores.build.getState();
    state.startNewBuild();
    showToast({
      message: t('build.newBuildStarted'),
      onUndo: () => state.openBuild(state.build),
    });
  };
}
