import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppStore } from '../../stores/AppContext';

const REFRESH_INTERVAL_MS = 60_000;

/** Moves the pricing date at midnight, so that a dated rate applies on time. */
export function useCalendarRefresh() {
  const refreshToday = useAppStore('calendar', state => state.refreshToday);
  useEffect(() => {
    const interval = setInterval(refreshToday, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshToday);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [refreshToday]);
}
