import { View } from 'react-native';

/** Tests read `actions` and call `onSelect` through the view's props. */
function ContextMenuView(props) {
  return <View testID="contextMenu" {...props} />;
}

export function createDesktopFakes() {
  const listeners = {};
  const createSubscriber = name => listener => {
    listeners[name] = listener;
    return () => delete listeners[name];
  };
  return {
    ContextMenuView,
    fileDrops: {
      subscribeToDrops: createSubscriber('drop'),
      dropFile: file => listeners.drop(file),
    },
    menus: {
      setCommands: jest.fn(),
      subscribeToCommands: createSubscriber('command'),
      runCommand: commandId => listeners.command(commandId),
    },
    widgets: { updateWidget: jest.fn(async () => {}) },
  };
}
