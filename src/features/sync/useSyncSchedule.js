import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStores } from '../../stores/AppContext';

/** Runs the sync schedule, and syncs on entering or leaving the foreground. */
export function useSyncSchedule() {
  const { sync } = useStores();

  useEffect(() => {
    const { startSchedule, synchronize } = sync.getState();
    const stopSchedule = startSchedule();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'inactive') {
        synchronize({ isSilent: true });
      }
    });
    return () => {
      stopSchedule();
      subscription.remove();
    };
  }, [sync]);
}
