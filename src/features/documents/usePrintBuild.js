import { useTranslation } from 'react-i18next';
import { reportFailure } from '../../components';
import { deleteTemporaryFile } from '../../storage/deleteTemporaryFile';
import { useServices } from '../../stores/AppContext';
import { useBuildDocuments } from './useBuildDocuments';

/** Returns a function that opens the system print dialog with the current build. */
export function usePrintBuild() {
  const { t } = useTranslation();
  const { files, pdf, printer } = useServices();
  const { requirePricing, createPdfSource } = useBuildDocuments();

  return async function printBuild() {
    const pricing = requirePricing();
    if (!pricing) {
      return;
    }
    const source = createPdfSource(pricing);
    let uri;
    try {
      uri = await pdf.createPdf(source);
      await printer.printPdf({ uri, jobName: source.name });
    } catch (error) {
      const key = uri ? 'documents.errors.print' : 'documents.errors.pdf';
      reportFailure(t(key), error);
    } finally {
      if (uri) {
        await deleteTemporaryFile(files, uri);
      }
    }
  };
}
