import { useTranslation } from 'react-i18next';
import { getCommandTitle } from './commandTable';
import { useRunCommand } from './useRunCommand';

/** Returns the commands `commandIds` as the actions of a ContextMenu. */
export function useCommandActions(commandIds) {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  return commandIds.map(commandId => ({
    title: getCommandTitle(commandId, t),
    onPress: () => runCommand(commandId),
  }));
}
