import { BuildScreen } from '../screens/BuildScreen';
import { CompareScreen } from '../screens/CompareScreen';
import { CustomerSheetScreen } from '../screens/CustomerSheetScreen';
import { DealsScreen } from '../screens/DealsScreen';
import { DetailsScreen } from '../screens/DetailsScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { LibraryImportScreen } from '../screens/LibraryImportScreen';
import { LicencesScreen } from '../screens/LicencesScreen';
import { ListsScreen } from '../screens/ListsScreen';
import { MarketEditorScreen } from '../screens/MarketEditorScreen';
import { MarketsScreen } from '../screens/MarketsScreen';
import { NewMarketScreen } from '../screens/NewMarketScreen';
import { PdfPreviewScreen } from '../screens/PdfPreviewScreen';
import { PriceListScreen } from '../screens/PriceListScreen';
import { PriceListImportScreen } from '../screens/PriceListImportScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { RatesScreen } from '../screens/RatesScreen';
import { ScannerScreen } from '../screens/ScannerScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SupplierEditorScreen } from '../screens/SupplierEditorScreen';
import { SuppliersScreen } from '../screens/SuppliersScreen';
import { TargetScreen } from '../screens/TargetScreen';
import { ThemesScreen } from '../screens/ThemesScreen';

/** `icon` is the filled icon of the active tab; the others use its outline. */
export const TAB_ROUTES = [
  { name: 'Build', component: BuildScreen, icon: 'calculator-variant' },
  { name: 'Markets', component: MarketsScreen, icon: 'map-marker' },
  { name: 'Lists', component: ListsScreen, icon: 'file-document' },
  { name: 'History', component: HistoryScreen, icon: 'clock' },
  { name: 'Settings', component: SettingsScreen, icon: 'cog' },
];

export const STACK_ROUTES = [
  { name: 'Compare', component: CompareScreen },
  { name: 'CustomerSheet', component: CustomerSheetScreen },
  { name: 'Deals', component: DealsScreen },
  { name: 'Details', component: DetailsScreen },
  { name: 'LibraryImport', component: LibraryImportScreen },
  { name: 'Licences', component: LicencesScreen },
  { name: 'MarketEditor', component: MarketEditorScreen },
  { name: 'NewMarket', component: NewMarketScreen },
  { name: 'PdfPreview', component: PdfPreviewScreen },
  { name: 'PriceList', component: PriceListScreen },
  { name: 'PriceListImport', component: PriceListImportScreen },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'Rates', component: RatesScreen },
  { name: 'Scanner', component: ScannerScreen },
  { name: 'SupplierEditor', component: SupplierEditorScreen },
  { name: 'Suppliers', component: SuppliersScreen },
  { name: 'Target', component: TargetScreen },
  { name: 'Themes', component: ThemesScreen },
];
