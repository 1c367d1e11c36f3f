const hasMarket = state => state.hasMarket;
const hasPrice = state => state.hasPrice;
const isAlwaysEnabled = () => true;

/**
 * Every command of the menu bar, the shortcuts and the price context menu.
 * 'command' is Ctrl on Android. A `menu` of null is a shortcut only.
 */
const COMMANDS = [
  { id: 'newBuild', menu: 'file', key: 'n', isEnabled: hasMarket },
  {
    id: 'saveBuild',
    menu: 'file',
    key: 's',
    proFeature: 'history',
    isEnabled: hasPrice,
  },
  {
    id: 'importPriceList',
    menu: 'file',
    key: 'o',
    proFeature: 'priceLists',
    isEnabled: hasMarket,
  },
  { id: 'printBuild', menu: 'file', key: 'p', isEnabled: hasPrice },
  {
    id: 'copyShelfPrice',
    menu: 'edit',
    key: 'c',
    modifiers: ['command', 'shift'],
    isEnabled: hasPrice,
  },
  {
    id: 'compareMarkets',
    menu: 'view',
    key: 'm',
    modifiers: ['command', 'shift'],
    proFeature: 'compare',
    isEnabled: hasMarket,
  },
  { id: 'openSettings', menu: 'app', key: ',', isEnabled: isAlwaysEnabled },
  {
    id: 'closeSheet',
    menu: null,
    key: 'escape',
    modifiers: [],
    isForSheet: true,
    isEnabled: isAlwaysEnabled,
  },
];

export function getCommandTitle(commandId, t) {
  return t(`commands.${commandId}`);
}

/** Returns the translated commands for `{ hasMarket, hasPrice, hasOpenSheet }`. */
export function listCommands(state, t) {
  return COMMANDS.map(
    ({
      id,
      menu,
      key,
      modifiers = ['command'],
      isForSheet = false,
      isEnabled,
    }) => ({
      id,
      title: getCommandTitle(id, t),
      menu,
      key,
      modifiers,
      // An open sheet is modal: it disables the other commands.
      isEnabled: isForSheet === state.hasOpenSheet && isEnabled(state),
    }),
  );
}

export function getCommandProFeature(commandId) {
  return COMMANDS.find(({ id }) => id === commandId).proFeature;
}
