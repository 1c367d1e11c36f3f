import { CustomerSheetScreen } from '../../screens/CustomerSheetScreen';
import { PdfPreviewScreen } from '../../screens/PdfPreviewScreen';

export const DOCUMENTS_ROUTES = [
  { name: 'CustomerSheet', component: CustomerSheetScreen },
  { name: 'PdfPreview', component: PdfPreviewScreen },
];
