import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStores } from '../../stores/AppContext';

export function useHistoryAutoSave() {
  const { history } = useStores();
  useEffect(() => {
    const { startAutoSave, endEditRun } = history.getState();
    const stopAutoSave = startAutoSave();
    // Timers stop in the background, and the system may end the process there.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') {
        endEditRun();
      }
    });
    return () => {
      subscription.remove();
      stopAutoSave();
    };
  }, [history]);
}
