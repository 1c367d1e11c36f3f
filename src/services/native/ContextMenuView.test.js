import 'react-native-gesture-handler/jestSetup';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { ContextMenuView } from './ContextMenuView';

const mockShowMenu = jest.fn();

jest.mock('@react-native-menu/menu', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MenuView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ show: mockShowMenu }));
    return <View testID="menu" {...props} />;
  }
  return { MenuView };
});

const ACTIONS = [
  { id: 'open', title: 'Open' },
  { id: 'delete', title: 'Delete', isDestructive: true },
];

function renderMenu(platform, onSelect = jest.fn()) {
  jest.replaceProperty(Platform, 'OS', platform);
  render(
    <GestureHandlerRootView>
      <ContextMenuView actions={ACTIONS} onSelect={onSelect}>
        <Text>New York</Text>
      </ContextMenuView>
    </GestureHandlerRootView>,
  );
  return screen.getByTestId('menu');
}

beforeEach(() => mockShowMenu.mockClear());

describe.each(['ios', 'android'])('on %s', platform => {
  test('marks destructive actions', () => {
    expect(renderMenu(platform)).toHaveProp('actions', [
      { id: 'open', title: 'Open', attributes: { destructive: false } },
      { id: 'delete', title: 'Delete', attributes: { destructive: true } },
    ]);
  });

  test('leaves a tap to the children', () => {
    expect(renderMenu(platform)).toHaveProp('shouldOpenOnLongPress', true);
  });

  test('reports the selected action', () => {
    const onSelect = jest.fn();
    fireEvent(renderMenu(platform, onSelect), 'pressAction', {
      nativeEvent: { event: 'delete' },
    });
    expect(onSelect).toHaveBeenCalledWith('delete');
  });
});

test('opens the Android menu on a long press', () => {
  renderMenu('android');
  fireGestureHandler(getByGestureTestId('context-menu-long-press'), [
    { state: State.ACTIVE },
  ]);
  expect(mockShowMenu).toHaveBeenCalledTimes(1);
});
