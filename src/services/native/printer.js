import NativePrinter from '../../specs/NativePrinter';

export function createPrinter() {
  return {
    /** Resolves when the print dialog closes, whether or not the user printed. */
    async printPdf({ uri, jobName }) {
      await NativePrinter.printPdf(uri, jobName);
    },
  };
}
