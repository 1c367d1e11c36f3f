import { nanoid } from 'nanoid/non-secure';
import { createStore } from 'zustand';
import { PriceListSchema } from '../domain/priceList';

const compareNewestFirst = (first, second) =>
  Number(first.createdAt < second.createdAt) -
  Number(first.createdAt > second.createdAt);

/** The saved price lists. They can be large, so they are read on first use and not at launch. */
export function createPriceListsStore({ services, records }) {
  const collection = records.openCollection({
    name: 'priceLists',
    schema: PriceListSchema,
  });
  const getTimestamp = () => services.clock.getNow().toISOString();
  let cachedLists = null;

  function getLists() {
    cachedLists ??= collection.listRecords().sort(compareNewestFirst);
    return cachedLists;
  }

  function setLists(lists) {
    cachedLists = lists;
    store.setState(state => ({ revision: state.revision + 1 }));
  }

  function saveList(list) {
    const record = { ...list, updatedAt: getTimestamp() };
    const otherLists = getLists().filter(({ id }) => id !== list.id);
    collection.saveRecord(record);
    setLists([record, ...otherLists].sort(compareNewestFirst));
  }

  const store = createStore(() => ({
    revision: 0,

    /** Returns the lists, newest first. The array is the same until a list changes. */
    getLists,

    getList: listId => getLists().find(({ id }) => id === listId),

    /** Saves a new list and returns its id. */
    addList({ name, marketId, terms, rows }) {
      const id = nanoid();
      saveList({ id, name, marketId, terms, rows, createdAt: getTimestamp() });
      return id;
    },

    /** Saves an edited list, or restores a deleted one. */
    saveList,

    deleteList(listId) {
      const otherLists = getLists().filter(({ id }) => id !== listId);
      collection.deleteRecord(listId);
      setLists(otherLists);
    },
  }));

  collection.subscribeToChanges(() => setLists(null));
  return store;
}
