import { useCallback, useEffect, useRef, useState } from 'react';
import { createProgressReporter } from '../../../domain/scheduling/createProgressReporter';

const IDLE_STATE = { task: null, error: null };

/**
 * Runs one task at a time. `runTask(work, onResult)` calls `work(reportProgress)`,
 * which awaits `reportProgress(fraction)` between batches. After a cancellation
 * that call throws, and neither the result nor an error is reported.
 *
 * @returns {{task: ?{progress?: number}, error: ?Error}} `task` is null while idle.
 */
export function useCancellableTask() {
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef(null);

  const cancelTask = useCallback(() => {
    controllerRef.current?.abort();
    setState(IDLE_STATE);
  }, []);

  useEffect(() => cancelTask, [cancelTask]);

  const runTask = useCallback((work, onResult) => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = progress =>
      setState({ task: { progress }, error: null });
    work(createProgressReporter({ signal, onProgress }))
      .then(result => {
        if (!signal.aborted) {
          setState(IDLE_STATE);
          onResult(result);
        }
      })
      .catch(error => {
        if (!signal.aborted) {
          setState({ task: null, error });
        }
      });
  }, []);

  return { ...state, runTask, cancelTask };
}
