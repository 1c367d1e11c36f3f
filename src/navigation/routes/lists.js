export const LISTS_ROUTES = [];
