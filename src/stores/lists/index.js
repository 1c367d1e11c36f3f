export const createListsStores = () => ({});
