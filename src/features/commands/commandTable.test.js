import { createI18n } from '../../i18n/createI18n';
import { listCommands } from './commandTable';

const { t } = createI18n('en');
const PRICED_STATE = { hasMarket: true, hasPrice: true, hasOpenSheet: false };

function listEnabledIds(state) {
  return listCommands({ ...PRICED_STATE, ...state }, t)
    .filter(command => command.isEnabled)
    .map(command => command.id);
}

test('enables only Settings before a market exists', () => {
  expect(listEnabledIds({ hasMarket: false, hasPrice: false })).toEqual([
    'openSettings',
  ]);
});

test('disables Save, Print and Copy while there is no price', () => {
  expect(listEnabledIds({ hasPrice: false })).toEqual([
    'newBuild',
    'importPriceList',
    'compareMarkets',
    'openSettings',
  ]);
});

test('enables only Escape while a sheet is open', () => {
  expect(listEnabledIds({ hasOpenSheet: true })).toEqual(['closeSheet']);
});

test('gives each command its own shortcut', () => {
  const shortcuts = listCommands(PRICED_STATE, t).map(({ modifiers, key }) =>
    [...modifiers, key].join('+'),
  );
  expect(new Set(shortcuts).size).toBe(shortcuts.length);
});

test('translates the titles', () => {
  const [newBuild] = listCommands(PRICED_STATE, createI18n('es').t);
  expect(newBuild.title).toBe('Nuevo cálculo');
});
