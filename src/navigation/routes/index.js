import { BuildScreen } from '../../screens/BuildScreen';
import { DetailsScreen } from '../../screens/DetailsScreen';
import * as documents from './documents';
import * as library from './library';
import * as lists from './lists';
import * as markets from './markets';
import * as rates from './rates';
import * as trading from './trading';

const TAB_ICONS = {
  Build: ['calculator-variant-outline', 'calculator-variant'],
  Markets: ['map-marker-outline', 'map-marker'],
  Lists: ['file-document-outline', 'file-document'],
  History: ['clock-outline', 'clock'],
  Settings: ['cog-outline', 'cog'],
};

const ROUTES = [
  { name: 'Build', component: BuildScreen },
  { name: 'Details', component: DetailsScreen },
  ...[markets, lists, trading, library, rates, documents].flatMap(area =>
    Object.values(area).flat(),
  ),
];

export const TAB_ROUTES = ROUTES.filter(({ name }) => TAB_ICONS[name]).map(
  route => ({
    ...route,
    icon: TAB_ICONS[route.name][0],
    activeIcon: TAB_ICONS[route.name][1],
  }),
);

export const STACK_ROUTES = ROUTES.filter(({ name }) => !TAB_ICONS[name]);
