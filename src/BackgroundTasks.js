import { useCalendarRefresh } from './features/build/useCalendarRefresh';
import { useFileDrops } from './features/desktop/useFileDrops';
import { useBillingStatus } from './features/pro';
import { useDailyRateCheck } from './features/rates/useDailyRateCheck';
import { useSyncSchedule } from './features/sync/useSyncSchedule';
import { useWidgetTaps, useWidgetUpdates } from './features/widgets/useWidgets';

/** Runs the work that lasts as long as the app and belongs to no screen. */
export function BackgroundTasks() {
  useCalendarRefresh();
  useBillingStatus();
  useDailyRateCheck();
  useSyncSchedule();
  useFileDrops();
  useWidgetUpdates();
  useWidgetTaps();
  return null;
}
