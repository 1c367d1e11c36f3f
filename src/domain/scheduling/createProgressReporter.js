import { yieldToEventLoop } from '.';

// Long work holds the JavaScript thread for about this long between frames.
const SLICE_MS = 40;

/**
 * Returns `reportProgress(fraction)` for long work. It calls `onProgress` and
 * yields once a slice has passed, or at once without a `fraction`, and rejects after `signal` aborts.
 */
export function createProgressReporter({ onProgress, signal }) {
  let sliceStart = Date.now();
  return async function reportProgress(fraction) {
    const isDue = fraction === undefined || Date.now() - sliceStart >= SLICE_MS;
    if (isDue && !signal.aborted) {
      onProgress?.(fraction);
      await yieldToEventLoop();
      sliceStart = Date.now();
    }
    if (signal.aborted) {
      throw new Error('The task was cancelled.');
    }
  };
}
