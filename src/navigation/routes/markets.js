export const MARKETS_ROUTES = [];
