import { useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasOpenSheet } from '../../components';
import { useAppStore, useServices } from '../../stores/AppContext';
import { listCommands } from './commandTable';
import { useRunCommand } from './useRunCommand';

/** Keeps the menu bar and shortcuts current, and runs the chosen command. */
export function useMenuCommands() {
  const { t } = useTranslation();
  const { menus } = useServices();
  const runCommand = useRunCommand();
  const hasMarket = useAppStore('build', state => state.market !== null);
  const hasPrice = useAppStore('pricing', state => state.result?.ok === true);
  const hasOpenSheet = useHasOpenSheet();
  const commands = useMemo(
    () => listCommands({ hasMarket, hasPrice, hasOpenSheet }, t),
    [hasMarket, hasPrice, hasOpenSheet, t],
  );

  // The native menu is updated asynchronously, so it can send a stale command.
  const runEnabledCommand = useEffectEvent(commandId => {
    if (commands.some(({ id, isEnabled }) => id === commandId && isEnabled)) {
      runCommand(commandId);
    }
  });

  useEffect(() => {
    menus.setCommands(commands);
  }, [menus, commands]);
  useEffect(
    () => menus.subscribeToCommands(id => runEnabledCommand(id)),
    [menus],
  );
}
