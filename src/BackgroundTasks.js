import { useCalendarRefresh } from './features/build/useCalendarRefresh';
import { useBillingStatus } from './features/pro';

/** Runs the work that lasts as long as the app and belongs to no screen. */
export function BackgroundTasks() {
  useCalendarRefresh();
  useBillingStatus();
  return null;
}
