import { useMemo, useState } from 'react';

const EMPTY_SELECTION = new Set();

/** Tracks the selected item ids of each source. It starts with all of `initialSourceId`. */
export function useProductSelection(sources, initialSourceId) {
  const [idsBySource, setIdsBySource] = useState(() => ({
    [initialSourceId]: new Set(
      sources.find(({ id }) => id === initialSourceId)?.itemIds,
    ),
  }));

  const selectedItems = useMemo(
    () =>
      sources.flatMap(source =>
        source.itemIds
          .filter(itemId => idsBySource[source.id]?.has(itemId))
          .map(itemId => ({ source, itemId })),
      ),
    [sources, idsBySource],
  );

  function setSelected(source, itemIds, isSelected) {
    setIdsBySource(current => {
      const ids = new Set(current[source.id]);
      itemIds.forEach(id => (isSelected ? ids.add(id) : ids.delete(id)));
      return { ...current, [source.id]: ids };
    });
  }

  function deselectItems(items) {
    for (const source of sources) {
      const sourceItems = items.filter(item => item.source.id === source.id);
      setSelected(
        source,
        sourceItems.map(({ itemId }) => itemId),
        false,
      );
    }
  }

  return {
    selectedItems,
    getSelectedIds: source => idsBySource[source.id] ?? EMPTY_SELECTION,
    setSelected,
    deselectItems,
  };
}
