import { useServices } from '../stores/AppContext';

/**
 * Opens `actions`, each `{ title, isDestructive, onPress }`, on a right click
 * or a long press of `children`.
 */
export function ContextMenu({ actions, children }) {
  const { ContextMenuView } = useServices();
  return (
    <ContextMenuView
      actions={actions.map(({ title, isDestructive = false }, index) => ({
        id: String(index),
        title,
        isDestructive,
      }))}
      onSelect={id => actions[Number(id)].onPress()}
    >
      {children}
    </ContextMenuView>
  );
}
