import { SYNCED_COLLECTION_NAMES } from '../../domain/library/schemas';

export const EDIT_DELAY_MS = 3000;
export const POLL_INTERVAL_MS = 30_000;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

function getRetryDelay(failureCount) {
  return Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
}

/**
 * Runs sync shortly after the start and after an edit, then at an interval,
 * and with exponential backoff after a failure. Returns the stop function.
 */
export function startSyncSchedule({ syncState, records }) {
  let timer;
  let hasUnsentEdit = false;

  function scheduleRun(delayMs) {
    clearTimeout(timer);
    if (syncState.getState().status !== 'off') {
      timer = setTimeout(() => {
        hasUnsentEdit = false;
        syncState.getState().synchronize({ isSilent: true });
      }, delayMs);
    }
  }

  function scheduleNextRun({ status, failureCount }) {
    if (failureCount > 0) {
      scheduleRun(getRetryDelay(failureCount));
    } else {
      const isIdle = status === 'synced' && !hasUnsentEdit;
      scheduleRun(isIdle ? POLL_INTERVAL_MS : EDIT_DELAY_MS);
    }
  }

  const unsubscribeFromState = syncState.subscribe(scheduleNextRun);
  const unsubscribeFromWrites = records.subscribeToWrites(({ name }) => {
    if (SYNCED_COLLECTION_NAMES.includes(name)) {
      hasUnsentEdit = true;
      if (syncState.getState().failureCount === 0) {
        scheduleRun(EDIT_DELAY_MS);
      }
    }
  });
  scheduleRun(EDIT_DELAY_MS);

  return () => {
    clearTimeout(timer);
    unsubscribeFromState();
    unsubscribeFromWrites();
  };
}
