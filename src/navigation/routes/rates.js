export const RATES_ROUTES = [];
