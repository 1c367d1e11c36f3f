import { generatePDF } from 'react-native-html-to-pdf';
import Pdf from 'react-native-pdf';
import { deleteTemporaryFile } from '../storage/deleteTemporaryFile';
import { getColors, DEFAULT_THEME_ID } from '../theme/colors';
import { convertPathToUri } from './files';

const PAPER_COLOR = getColors(DEFAULT_THEME_ID, 'light').card;

function PdfView({ uri, label, onError, style }) {
  return (
    <Pdf
      accessibilityLabel={label}
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={0}
      maxScale={5}
      onError={onError}
      style={style}
    />
  );
}

export function createPdfService(files) {
  let lastConversion = Promise.resolve();

  async function convertHtml({ html, name, pageSize }) {
    const { filePath } = await generatePDF({
      html,
      ...pageSize,
      // The HTML has its own margins. These three options apply to iOS only.
      padding: 0,
      bgColor: PAPER_COLOR,
      shouldPrintBackgrounds: true,
    });
    // The library chooses a random file name, which a recipient would see.
    const generatedUri = convertPathToUri(filePath);
    try {
      const bytes = await files.readBytes(generatedUri);
      return await files.writeTemporaryFile({ name, bytes });
    } finally {
      await deleteTemporaryFile(files, generatedUri);
    }
  }

  /**
   * Resolves to the URI of a temporary file that the caller deletes. Calls are
   * queued, because the library supports one conversion at a time.
   */
  function createPdf(options) {
    const startConversion = () => convertHtml(options);
    lastConversion = lastConversion.then(startConversion, startConversion);
    return lastConversion;
  }

  return { createPdf, PdfView };
}
