import { createPdfStandIn, createPrinterStandIn } from './pdf';
import { createShareStandIn } from './share';

export function createDocumentsStandIns({ controls }) {
  return {
    pdf: createPdfStandIn(controls),
    printer: createPrinterStandIn(),
    share: createShareStandIn(controls),
  };
}
