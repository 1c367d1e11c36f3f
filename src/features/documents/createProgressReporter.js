// Long work holds the JavaScript thread for about this long between frames.
const SLICE_MS = 40;

/**
 * Returns `reportProgress(fraction)` for the export functions. It calls
 * `onProgress` and yields once a slice has passed, and rejects after `signal` aborts.
 */
export function createProgressReporter({ onProgress, signal }) {
  let sliceStart = Date.now();
  return async function reportProgress(fraction) {
    if (Date.now() - sliceStart >= SLICE_MS && !signal.aborted) {
      onProgress?.(fraction);
      await new Promise(resolve => setTimeout(resolve));
      sliceStart = Date.now();
    }
    if (signal.aborted) {
      throw new Error('The task was cancelled.');
    }
  };
}
