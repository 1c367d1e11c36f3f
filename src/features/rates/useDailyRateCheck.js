import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppStore } from '../../stores/AppContext';

/** Checks for a newer rate set on launch and on return to the foreground, when due. */
export function useDailyRateCheck() {
  const checkRatesIfDue = useAppStore('rates', state => state.checkRatesIfDue);
  useEffect(() => {
    checkRatesIfDue();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        checkRatesIfDue();
      }
    });
    return () => subscription.remove();
  }, [checkRatesIfDue]);
}
