import { MarketEditorScreen } from '../../screens/MarketEditorScreen';
import { MarketsScreen } from '../../screens/MarketsScreen';
import { NewMarketScreen } from '../../screens/NewMarketScreen';

export const MARKETS_ROUTES = [
  { name: 'Markets', component: MarketsScreen },
  { name: 'NewMarket', component: NewMarketScreen },
  { name: 'MarketEditor', component: MarketEditorScreen },
];
