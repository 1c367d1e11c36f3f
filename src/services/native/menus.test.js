import { createEventEmitterMock } from '../../../test/fakes/createEventEmitterMock';
import NativeMenus from '../../specs/NativeMenus';
import { createMenus } from './menus';

jest.mock('../../specs/NativeMenus', () => ({}));

const COMMAND = {
  id: 'save',
  title: 'Save',
  key: 's',
  modifiers: ['command'],
  menu: 'file',
  isEnabled: true,
};

function listPublishedTables() {
  return NativeMenus.setCommands.mock.calls.map(([json]) => JSON.parse(json));
}

beforeEach(() => {
  NativeMenus.setCommands = jest.fn();
  NativeMenus.onCommand = createEventEmitterMock();
});

test('publishes only a changed command table', () => {
  const menus = createMenus();
  const disabledCommand = { ...COMMAND, isEnabled: false };
  menus.setCommands([COMMAND]);
  menus.setCommands([{ ...COMMAND }]);
  menus.setCommands([disabledCommand]);
  expect(listPublishedTables()).toEqual([[COMMAND], [disabledCommand]]);
});

test('fills in the fields that a command omits', () => {
  createMenus().setCommands([{ id: 'import', title: 'Import' }]);
  expect(listPublishedTables()).toEqual([
    [
      {
        id: 'import',
        title: 'Import',
        key: null,
        modifiers: [],
        menu: null,
        isEnabled: false,
      },
    ],
  ]);
});

test('publishes the key in lower case, as the platforms report it', () => {
  createMenus().setCommands([{ ...COMMAND, key: 'S' }]);
  expect(listPublishedTables()).toEqual([[COMMAND]]);
});

test('reports selected commands until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createMenus().subscribeToCommands(listener);
  NativeMenus.onCommand.emit('save');
  unsubscribe();
  NativeMenus.onCommand.emit('print');
  expect(listener.mock.calls).toEqual([['save']]);
});
