import { useTranslation } from 'react-i18next';
import { useStores } from '../../stores/AppContext';
import { showBuildUndoToast } from './showBuildUndoToast';

/** Returns a function that clears the build and offers to bring it back. */
export function useStartNewBuild() {
  const { t } = useTranslation();
  const stores = useStores();
  return function startNewBuild() {
    const state = stores.build.getState();
    state.startNewBuild();
    showBuildUndoToast(stores.build, {
      message: t('build.newBuildStarted'),
      onUndo: () => state.openBuild(state.build),
    });
  };
}
