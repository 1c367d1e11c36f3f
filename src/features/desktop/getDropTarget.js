const DROP_TARGETS = [
  {
    extensions: ['csv', 'tsv', 'txt', 'xls', 'xlsx', 'xlsm'],
    route: 'PriceListImport',
    paramName: 'file',
    proFeature: 'priceLists',
  },
  {
    extensions: ['jpg', 'jpeg', 'png', 'heic', 'heif', 'webp'],
    route: 'PriceListImport',
    paramName: 'image',
    proFeature: 'priceLists',
  },
  {
    extensions: ['json'],
    route: 'LibraryImport',
    paramName: 'file',
    proFeature: 'libraryImport',
  },
];

/** Returns the import that takes a dropped `fileName`, or undefined. */
export function getDropTarget(fileName) {
  const extension = fileName.split('.').pop().toLowerCase();
  return DROP_TARGETS.find(({ extensions }) => extensions.includes(extension));
}
