import { useNavigation } from '@react-navigation/native';
import { showTab } from '../../components';
import { applySolution } from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { useStores } from '../../stores/AppContext';
import { showBuildUndoToast } from '../build/showBuildUndoToast';
import { formatSolvedValue } from './describeAnswer';

/** Returns a function that writes a solution to the build or its market. */
export function useApplySolution() {
  const { t, format } = useTextContext();
  const navigation = useNavigation();
  const stores = useStores();

  return function applyToBuild(input, solveFor, { value, stepId }) {
    function saveRecords({ build, market }) {
      if (solveFor === 'margin') {
        stores.markets.getState().saveMarket(market);
      }
      stores.build.getState().openBuild(build);
    }

    saveRecords(applySolution(input, { solveFor, value, stepId }));
    showTab(navigation, 'Build');
    showBuildUndoToast(stores.build, {
      message: t(`target.applied.${solveFor}`, {
        value: formatSolvedValue(value, { solveFor, input, format }),
      }),
      onUndo: () => saveRecords(input),
    });
  };
}
