export const createTradingStores = () => ({});
