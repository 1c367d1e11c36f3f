import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../stores/AppContext';
import { createProgressReporter } from './createProgressReporter';
import { reportFailure } from './reportFailure';
import { useShareFile } from './useShareFile';

/**
 * Runs one export at a time. `runExport(createContent, deliverContent)` awaits
 * `createContent(reportProgress)` and resolves to the result of
 * `deliverContent(content)`, or to 'cancelled' or 'failed'. `progress` is null
 * unless the work is slow.
 */
export function useExport() {
  const { t } = useTranslation();
  const { share } = useServices();
  const shareFile = useShareFile();
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);
  const cancelExport = () => controllerRef.current?.abort();

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runExport(createContent, deliverContent) {
    cancelExport();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    let content;
    try {
      content = await createContent(
        createProgressReporter({ onProgress: setProgress, signal }),
      );
    } catch (error) {
      if (!signal.aborted) {
        reportFailure(t('documents.errors.create'), error);
        return 'failed';
      }
    } finally {
      setProgress(null);
    }
    return signal.aborted ? 'cancelled' : deliverContent(content);
  }

  async function shareText(message) {
    try {
      const { isCancelled } = await share.shareText(message);
      return isCancelled ? 'cancelled' : 'shared';
    } catch (error) {
      reportFailure(t('documents.errors.share'), error);
      return 'failed';
    }
  }

  return {
    progress,
    cancelExport,
    runExport,
    exportFile: createFile => runExport(createFile, shareFile),
    exportText: createText => runExport(createText, shareText),
  };
}
