import { useTranslation } from 'react-i18next';
import { reportFailure } from '../../components';
import { useServices } from '../../stores/AppContext';
import { ButtonPair } from './ButtonPair';

/** Prints or shares the PDF at `uri`. The buttons are disabled while it is null. */
export function PdfActions({ uri, source: { name, mimeType } }) {
  const { t } = useTranslation();
  const { printer, share } = useServices();

  const printPdf = () =>
    printer
      .printPdf({ uri, jobName: name })
      .catch(error => reportFailure(t('documents.errors.print'), error));
  const sharePdf = () =>
    share
      .shareFile({ uri, name, mimeType })
      .catch(error => reportFailure(t('documents.errors.share'), error));

  return (
    <ButtonPair
      isDisabled={uri === null}
      secondary={{
        icon: 'printer-outline',
        label: t('documents.actions.print.title'),
        onPress: printPdf,
      }}
      primary={{
        icon: 'export-variant',
        label: t('documents.preview.share'),
        onPress: sharePdf,
      }}
    />
  );
}
