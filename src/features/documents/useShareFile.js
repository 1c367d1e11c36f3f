import { useTranslation } from 'react-i18next';
import { reportFailure } from '../../components';
import { deleteTemporaryFile } from '../../storage/deleteTemporaryFile';
import { useServices } from '../../stores/AppContext';

/**
 * Returns `shareFile({ name, mimeType, bytes })`, which shares the bytes as a
 * temporary file, reports a failure and deletes the file. It resolves to
 * 'shared', 'cancelled' or 'failed'.
 */
export function useShareFile() {
  const { t } = useTranslation();
  const { files, share } = useServices();

  return async function shareFile({ name, mimeType, bytes }) {
    let uri;
    try {
      uri = await files.writeTemporaryFile({ name, bytes });
    } catch (error) {
      reportFailure(t('documents.errors.write'), error);
      return 'failed';
    }
    try {
      const { isCancelled } = await share.shareFile({ uri, name, mimeType });
      return isCancelled ? 'cancelled' : 'shared';
    } catch (error) {
      reportFailure(t('documents.errors.share'), error);
      return 'failed';
    } finally {
      await deleteTemporaryFile(files, uri);
    }
  };
}
