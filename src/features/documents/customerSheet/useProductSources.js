import { useMemo } from 'react';
import { describeAbv, describePack } from '../../../domain/exports';
import {
  getRowName,
  isValidRow,
  searchEntries,
} from '../../../domain/priceList';
import { getMarketName, getProductName } from '../../../domain/pricing';
import { joinDetails, matchesSearch } from '../../../domain/text';
import { useTextContext } from '../../../i18n';
import { useAppStore } from '../../../stores/AppContext';

export const BUILD_SOURCE_ID = 'build';

const describeProduct = (product, text) =>
  joinDetails([describePack(product, text), describeAbv(product, text)]);

function createBuildSource(build, text) {
  return {
    id: BUILD_SOURCE_ID,
    name: text.t('documents.sheet.currentBuild'),
    itemIds: build.price === null ? [] : [build.id],
    readProduct: () => ({ build }),
    describeItem: () => ({ title: getProductName(build, text) }),
  };
}

function createHistorySource(history, text) {
  const itemIds = history.listEntryIds();
  return {
    id: 'history',
    icon: 'history',
    name: text.t('tabs.History'),
    itemIds,
    readProduct(entryId) {
      const entry = history.readEntry(entryId);
      return entry && { build: entry.buildSnapshot, isFromHistory: true };
    },
    describeItem(entryId) {
      const entry = history.readEntry(entryId);
      return (
        entry && {
          title: getProductName(entry.buildSnapshot, text),
          caption: joinDetails([
            describePack(entry.buildSnapshot, text),
            getMarketName(entry.marketSnapshot, text),
            text.format.formatDateTime(entry.savedAt),
          ]),
        }
      );
    },
    searchItemIds: query =>
      itemIds.filter(entryId => {
        const build = history.readSummary(entryId)?.buildSnapshot;
        return build && matchesSearch(getProductName(build, text), query);
      }),
  };
}

function createListSource(list, text) {
  const entries = list.rows
    .map((row, index) => ({ row, index }))
    .filter(({ row }) => isValidRow(row));
  const getIndex = ({ index }) => index;
  return {
    id: list.id,
    icon: 'file-document-outline',
    name: list.name,
    itemIds: entries.map(getIndex),
    unreadableCount: list.rows.length - entries.length,
    readProduct: index => ({ list, row: list.rows[index] }),
    describeItem: index => ({
      title: getRowName(list.rows[index]),
      caption: describeProduct(list.rows[index], text),
    }),
    searchItemIds: query => searchEntries(entries, query).map(getIndex),
  };
}

/**
 * Returns the sources that have products: the current build, history and each
 * price list. A source has `itemIds`, and reads an item only when asked for it.
 */
export function useProductSources() {
  const text = useTextContext();
  const build = useAppStore('build', state => state.build);
  const history = useAppStore('history', state => state);
  const lists = useAppStore('priceLists', state => state.getLists());
  return useMemo(
    () =>
      [
        createBuildSource(build, text),
        createHistorySource(history, text),
        ...lists.map(list => createListSource(list, text)),
      ].filter(source => source.itemIds.length > 0),
    [build, history, lists, text],
  );
}
