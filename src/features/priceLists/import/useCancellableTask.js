import { useCallback, useEffect, useRef, useState } from 'react';

// Work runs for this long before the interface gets a turn.
const TIME_SLICE_MS = 50;

const yieldToInterface = () => new Promise(resolve => setTimeout(resolve, 0));

/**
 * Runs one task at a time. `runTask(work, onResult)` calls `work(reportProgress)`,
 * which awaits `reportProgress(fraction)` between batches. After a cancellation
 * that call throws, and neither the result nor an error is reported.
 *
 * @returns {{task: ?{progress?: number}, error: ?Error}} `task` is null while idle.
 */
export function useCancellableTask() {
  const [state, setState] = useState({ task: null, error: null });
  const currentTaskId = useRef(0);

  const cancelTask = useCallback(() => {
    currentTaskId.current += 1;
    setState({ task: null, error: null });
  }, []);
  useEffect(() => cancelTask, [cancelTask]);

  const runTask = useCallback((work, onResult) => {
    currentTaskId.current += 1;
    const taskId = currentTaskId.current;
    const isCancelled = () => currentTaskId.current !== taskId;
    let sliceEnd = 0;

    async function reportProgress(progress) {
      if (
        !isCancelled() &&
        (progress === undefined || Date.now() >= sliceEnd)
      ) {
        setState({ task: { progress }, error: null });
        await yieldToInterface();
        sliceEnd = Date.now() + TIME_SLICE_MS;
      }
      if (isCancelled()) {
        throw new Error(`Task ${taskId} was cancelled`);
      }
    }

    function finishTask(error) {
      if (!isCancelled()) {
        setState({ task: null, error });
      }
    }

    work(reportProgress)
      .then(result => {
        if (!isCancelled()) {
          onResult(result);
        }
        finishTask(null);
      })
      .catch(finishTask);
  }, []);

  return { ...state, runTask, cancelTask };
}
