export const TRADING_ROUTES = [];
