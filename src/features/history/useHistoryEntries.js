import { useEffect, useMemo, useState } from 'react';
import { getMarketName, getProductName } from '../../domain/pricing';
import { matchesSearch } from '../../domain/text';
import { useTextContext } from '../../i18n';
import { useAppStore } from '../../stores/AppContext';

// A search yields to the keyboard after reading this many entries.
const SEARCH_CHUNK_SIZE = 250;

function getSearchText({ buildSnapshot, marketSnapshot }, text) {
  const productName = getProductName(buildSnapshot, text);
  return `${productName} ${getMarketName(marketSnapshot, text)}`;
}

/**
 * Returns the ids of the entries whose product or market matches `query`,
 * newest first. Matches arrive in chunks while `isSearching` is true.
 */
export function useHistoryEntryIds(query) {
  const text = useTextContext();
  const allIds = useAppStore('history', state => state.listEntryIds());
  const readSummary = useAppStore('history', state => state.readSummary);
  const [matches, setMatches] = useState({ entryIds: [], isSearching: true });
  const hasQuery = query.trim() !== '';

  useEffect(() => {
    if (!hasQuery) {
      return undefined;
    }
    let timer;
    function isMatch(entryId) {
      const summary = readSummary(entryId);
      return summary && matchesSearch(getSearchText(summary, text), query);
    }
    function searchChunk(startIndex, previousIds) {
      const endIndex = startIndex + SEARCH_CHUNK_SIZE;
      const chunkIds = allIds.slice(startIndex, endIndex).filter(isMatch);
      const entryIds = [...previousIds, ...chunkIds];
      const isSearching = endIndex < allIds.length;
      if (startIndex === 0 || chunkIds.length > 0 || !isSearching) {
        // After a save or a deletion, finished results stay until replaced.
        setMatches(previous =>
          isSearching && !previous.isSearching && previous.query === query
            ? previous
            : { query, entryIds, isSearching },
        );
      }
      if (isSearching) {
        timer = setTimeout(() => searchChunk(endIndex, entryIds));
      }
    }
    searchChunk(0, []);
    return () => clearTimeout(timer);
  }, [allIds, hasQuery, query, readSummary, text]);

  return hasQuery ? matches : { entryIds: allIds, isSearching: false };
}

/** Returns the entry, or undefined if it is deleted or unreadable. */
export function useHistoryEntry(entryId) {
  const readEntry = useAppStore('history', state => state.readEntry);
  return useMemo(() => readEntry(entryId), [readEntry, entryId]);
}
