import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../stores/AppContext';

/**
 * Tracks the camera's status: null until known, one of the camera service's, or
 * 'failed'. It is read again on return from the system settings.
 */
export function useCameraStatus() {
  const { camera } = useServices();
  const [status, setStatus] = useState(null);
  const [isForeground, setIsForeground] = useState(true);
  const reportFailure = useCallback(() => setStatus('failed'), []);
  const refreshStatus = useCallback(
    () => camera.getStatus().then(setStatus, reportFailure),
    [camera, reportFailure],
  );

  useEffect(() => {
    refreshStatus();
    const subscription = AppState.addEventListener('change', appState => {
      setIsForeground(appState === 'active');
      if (appState === 'active') {
        refreshStatus();
      }
    });
    return () => subscription.remove();
  }, [refreshStatus]);

  return {
    status,
    isForeground,
    refreshStatus,
    reportFailure,
    requestPermission: () =>
      camera.requestPermission().then(setStatus, reportFailure),
  };
}
