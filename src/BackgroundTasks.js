import { useCalendarRefresh } from './features/build/useCalendarRefresh';
import { useMenuCommands } from './features/commands/useMenuCommands';
import { useFileDrops } from './features/desktop/useFileDrops';
import { useHistoryAutoSave } from './features/history/useHistoryAutoSave';
import { useBillingStatus } from './features/pro';
import { useDailyRateCheck } from './features/rates/useDailyRateCheck';
import { useSyncSchedule } from './features/sync/useSyncSchedule';
import { useWidgetTaps } from './features/widgets/useWidgetTaps';
import { useWidgetUpdates } from './features/widgets/useWidgetUpdates';

/** Runs the work that lasts as long as the app and belongs to no screen. */
export function BackgroundTasks() {
  useCalendarRefresh();
  useBillingStatus();
  useDailyRateCheck();
  useSyncSchedule();
  useHistoryAutoSave();
  useMenuCommands();
  useFileDrops();
  useWidgetUpdates();
  useWidgetTaps();
  return null;
}
