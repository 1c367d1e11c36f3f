import { strFromU8, strToU8 } from 'fflate';
import { View } from 'react-native';

function createFakeShare(files) {
  const sharedFiles = [];
  const sharedTexts = [];
  let outcome = 'shared';

  function recordShare(items, item) {
    if (outcome === 'failed') {
      throw new Error('The share sheet failed.');
    }
    if (outcome === 'shared') {
      items.push(item);
    }
    return { isCancelled: outcome === 'cancelled' };
  }

  return {
    async shareFile({ uri, name, mimeType }) {
      const bytes = await files.readBytes(uri);
      return recordShare(sharedFiles, { name, mimeType, bytes });
    },
    shareText: async text => recordShare(sharedTexts, text),

    sharedFiles,
    sharedTexts,
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
  };
}

/** The bytes of a fake PDF are its HTML. */
function createFakePdf(files) {
  return {
    createPdf: ({ html, name }) =>
      files.writeTemporaryFile({ name, bytes: strToU8(html) }),
    PdfView: ({ label, ...props }) => <View aria-label={label} {...props} />,
  };
}

function createFakePrinter(files) {
  const printedJobs = [];
  return {
    async printPdf({ uri, jobName }) {
      const html = strFromU8(await files.readBytes(uri));
      printedJobs.push({ jobName, html });
    },
    printedJobs,
  };
}

export function createDocumentsFakes({ files }) {
  return {
    pdf: createFakePdf(files),
    printer: createFakePrinter(files),
    share: createFakeShare(files),
  };
}
