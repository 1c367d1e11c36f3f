import { strToU8 } from 'fflate';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reportFailure } from '../../components';
import { createProgressReporter } from '../../domain/scheduling/createProgressReporter';
import { deleteTemporaryFile } from '../../storage/deleteTemporaryFile';
import { useServices } from '../../stores/AppContext';
import { useShareFile } from './useShareFile';

// Android passes at most about 500 KB between apps, at two bytes a character.
const MAX_MESSAGE_LENGTH = 50_000;

/**
 * Runs one export at a time. Each export function takes
 * `createContent(reportProgress)`, and resolves to 'shared', 'cancelled' or
 * 'failed'. `progress` is null unless the work is slow.
 */
export function useExport() {
  const { t } = useTranslation();
  const { files, pdf, share } = useServices();
  const shareFile = useShareFile();
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelExport() {
    controllerRef.current?.abort();
    setProgress(null);
  }

  async function runExport(createContent, deliverContent) {
    cancelExport();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const reportProgress = createProgressReporter({
      onProgress: setProgress,
      signal,
    });
    let content;
    try {
      content = await createContent(reportProgress);
    } catch (error) {
      if (!signal.aborted) {
        setProgress(null);
        reportFailure(t('documents.errors.create'), error);
        return 'failed';
      }
    }
    if (signal.aborted) {
      return 'cancelled';
    }
    setProgress(null);
    return deliverContent(content);
  }

  /** Long text is shared as a file. */
  async function shareText({ message, name, mimeType }) {
    if (message.length > MAX_MESSAGE_LENGTH) {
      return shareFile({ name, mimeType, bytes: strToU8(message) });
    }
    try {
      const { isCancelled } = await share.shareText(message);
      return isCancelled ? 'cancelled' : 'shared';
    } catch (error) {
      reportFailure(t('documents.errors.share'), error);
      return 'failed';
    }
  }

  async function convertToPdfFile(source) {
    // The conversion is native and reports no progress, so the bar stays full.
    setProgress(1);
    const uri = await pdf.createPdf(source);
    try {
      const { name, mimeType } = source;
      return { name, mimeType, bytes: await files.readBytes(uri) };
    } finally {
      await deleteTemporaryFile(files, uri);
    }
  }

  return {
    progress,
    cancelExport,
    runExport,
    exportFile: createFile => runExport(createFile, shareFile),
    exportText: createText => runExport(createText, shareText),
    exportPdf: createSource =>
      runExport(
        async reportProgress =>
          convertToPdfFile(await createSource(reportProgress)),
        shareFile,
      ),
  };
}
