/** The icon of each Pro feature, in the order that the upgrade sheet lists them. */
export const PRO_FEATURE_ICONS = {
  markets: 'map-marker-multiple-outline',
  controlStates: 'bank-outline',
  compare: 'compare-horizontal',
  priceLists: 'file-import-outline',
  customerSheets: 'file-account-outline',
  excel: 'file-table-outline',
  deals: 'tag-outline',
  suppliers: 'truck-outline',
  history: 'history',
  sync: 'cloud-sync-outline',
  libraryImport: 'tray-arrow-down',
  namedTiers: 'label-outline',
  themes: 'palette-outline',
};
