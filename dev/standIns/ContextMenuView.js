import { useState } from 'react';
import { ActionSheet } from '../../src/components';

/** Lists the actions in a sheet on a right click, in place of a native menu. */
export function ContextMenuView({ actions, onSelect, children }) {
  const [isOpen, setIsOpen] = useState(false);
  function openMenu(event) {
    event.preventDefault();
    event.stopPropagation();
    setIsOpen(true);
  }
  return (
    <div onContextMenu={openMenu} style={LAYOUT_NEUTRAL_STYLE}>
      {children}
      <ActionSheet
        isOpen={isOpen}
        title="Context menu"
        actions={actions.map(({ id, ...action }) => ({
          ...action,
          onPress: () => onSelect(id),
        }))}
        onClose={() => setIsOpen(false)}
      />
    </div>
  );
}

const LAYOUT_NEUTRAL_STYLE = { display: 'contents' };
