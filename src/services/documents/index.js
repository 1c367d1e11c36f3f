import { createFiles } from '../lists/files';
import { createPdfService } from './pdf';
import { createShare } from './share';

export function createDocumentsServices() {
  return { pdf: createPdfService(createFiles()), share: createShare() };
}
