import { ListsScreen } from '../../screens/ListsScreen';
import { PriceListImportScreen } from '../../screens/PriceListImportScreen';
import { PriceListScreen } from '../../screens/PriceListScreen';
import { ScannerScreen } from '../../screens/ScannerScreen';

export const LISTS_ROUTES = [
  { name: 'Lists', component: ListsScreen },
  { name: 'PriceList', component: PriceListScreen },
  { name: 'PriceListImport', component: PriceListImportScreen },
  { name: 'Scanner', component: ScannerScreen },
];
