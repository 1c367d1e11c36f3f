import NativeMenus from '../../specs/NativeMenus';

// The native decoders require every field.
function normalizeCommand(command) {
  return {
    id: command.id,
    title: command.title,
    key: command.key?.toLowerCase() ?? null,
    modifiers: command.modifiers ?? [],
    menu: command.menu ?? null,
    isEnabled: Boolean(command.isEnabled),
  };
}

export function createMenus() {
  let publishedJson = null;
  return {
    setCommands(commands) {
      const commandsJson = JSON.stringify(commands.map(normalizeCommand));
      // Each call rebuilds the whole menu bar.
      if (commandsJson !== publishedJson) {
        NativeMenus.setCommands(commandsJson);
        publishedJson = commandsJson;
      }
    },

    subscribeToCommands(listener) {
      const subscription = NativeMenus.onCommand(listener);
      return () => subscription.remove();
    },
  };
}
