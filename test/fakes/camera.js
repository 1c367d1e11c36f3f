import { useEffect, useImperativeHandle } from 'react';

/** A camera whose photos are empty entries in the fake `files`. */
export function createFakeCamera({ files }) {
  let status = 'granted';
  let statusAfterRequest = 'granted';

  function CameraView({ ref, onReady }) {
    useImperativeHandle(ref, () => ({
      capturePhoto: async () => files.addFile({ name: 'frame.jpg' }),
    }));
    useEffect(() => {
      onReady();
    }, [onReady]);
    return null;
  }

  return {
    CameraView,
    getStatus: async () => status,
    async requestPermission() {
      status = statusAfterRequest;
      return status;
    },

    setStatus(nextStatus, { afterRequest = 'granted' } = {}) {
      status = nextStatus;
      statusAfterRequest = afterRequest;
    },
  };
}
