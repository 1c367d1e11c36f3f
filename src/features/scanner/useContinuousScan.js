import { useEffect, useState } from 'react';
import { useServices } from '../../stores/AppContext';
import { readPackFromPhoto } from './readPackFromPhoto';

const SCAN_INTERVAL_MS = 300;
const MAX_CONSECUTIVE_FAILURES = 3;

/**
 * Reads one photo after another while `isEnabled`, until one has a complete pack.
 *
 * @returns {{missCount: number, sizeMl: ?number}} `sizeMl` is the last size seen without a count.
 */
export function useContinuousScan({ cameraRef, isEnabled, onPack, onError }) {
  const services = useServices();
  const [progress, setProgress] = useState({ missCount: 0, sizeMl: null });

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let isStopped = false;
    let failureCount = 0;
    let timer;

    async function scanNextFrame() {
      let pack = null;
      try {
        const photo = await cameraRef.current.capturePhoto();
        pack = await readPackFromPhoto(photo, services);
        failureCount = 0;
      } catch (error) {
        console.warn(error);
        // A capture can fail once while the camera refocuses.
        failureCount += 1;
      }
      if (isStopped) {
        return;
      }
      if (failureCount === MAX_CONSECUTIVE_FAILURES) {
        onError();
      } else if (pack?.units) {
        onPack(pack);
      } else {
        setProgress(({ missCount, sizeMl }) => ({
          missCount: missCount + 1,
          sizeMl: pack?.sizeMl ?? sizeMl,
        }));
        timer = setTimeout(scanNextFrame, SCAN_INTERVAL_MS);
      }
    }

    scanNextFrame();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [cameraRef, isEnabled, onError, onPack, services]);

  return progress;
}
