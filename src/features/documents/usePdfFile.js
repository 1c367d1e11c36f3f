import { useEffect, useState } from 'react';
import { useServices } from '../../stores/AppContext';
import { deleteTemporaryFile } from '../../storage/deleteTemporaryFile';

const LOADING_STATE = { uri: null, hasFailed: false };
const FAILED_STATE = { uri: null, hasFailed: true };

/** Converts `source` to a temporary PDF file, which exists while the caller is mounted. */
export function usePdfFile(source) {
  const { files, pdf } = useServices();
  const [state, setState] = useState(LOADING_STATE);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let isCurrent = true;
    setState(LOADING_STATE);
    const conversion = pdf.createPdf(source).catch(error => {
      console.warn(error);
      return null;
    });
    conversion.then(uri => {
      if (isCurrent) {
        setState({ uri, hasFailed: uri === null });
      }
    });
    return () => {
      isCurrent = false;
      conversion.then(uri => uri && deleteTemporaryFile(files, uri));
    };
  }, [attemptCount, files, pdf, source]);

  return {
    ...state,
    markFailed: () => setState(FAILED_STATE),
    retryConversion: () => setAttemptCount(attemptCount + 1),
  };
}
