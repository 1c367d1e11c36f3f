function matchesShortcut(event, { key, modifiers }) {
  return (
    event.key.toLowerCase() === key &&
    (event.metaKey || event.ctrlKey) === modifiers.includes('command') &&
    event.shiftKey === modifiers.includes('shift')
  );
}

/** Runs the command table's shortcuts from the browser's keyboard events. */
export function createMenusStandIn() {
  let commands = [];
  return {
    setCommands(nextCommands) {
      commands = nextCommands;
    },
    subscribeToCommands(listener) {
      function runShortcut(event) {
        const command = commands.find(other => matchesShortcut(event, other));
        if (command?.isEnabled) {
          event.preventDefault();
          listener(command.id);
        }
      }
      window.addEventListener('keydown', runShortcut, true);
      return () => window.removeEventListener('keydown', runShortcut, true);
    },
  };
}
