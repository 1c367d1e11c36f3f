import { RatesScreen } from '../../screens/RatesScreen';

export const RATES_ROUTES = [{ name: 'Rates', component: RatesScreen }];
