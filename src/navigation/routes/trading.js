import { CompareScreen } from '../../screens/CompareScreen';
import { DealsScreen } from '../../screens/DealsScreen';
import { HistoryScreen } from '../../screens/HistoryScreen';
import { SupplierEditorScreen } from '../../screens/SupplierEditorScreen';
import { SuppliersScreen } from '../../screens/SuppliersScreen';
import { TargetScreen } from '../../screens/TargetScreen';

export const TRADING_ROUTES = [
  { name: 'History', component: HistoryScreen },
  { name: 'Target', component: TargetScreen },
  { name: 'Deals', component: DealsScreen },
  { name: 'Compare', component: CompareScreen },
  { name: 'Suppliers', component: SuppliersScreen },
  { name: 'SupplierEditor', component: SupplierEditorScreen },
];
