export {
  MAX_FILE_BYTES,
  MAX_FILE_MEGABYTES,
  MAX_PRODUCT_ROWS,
  PriceListError,
  assertFileSize,
} from './limits';
export {
  createListBuild,
  createListTerms,
  getListTerms,
  getRowName,
} from './listBuilds';
export { findLayouts, listColumns } from './mapping/layouts';
export {
  isMappingComplete,
  setColumn,
  suggestMapping,
} from './mapping/mapping';
export { restoreMapping, serializeMapping } from './mapping/savedMapping';
export { suggestDefaults } from './mapping/suggestDefaults';
export { findScannedPack } from './pack/findScannedPack';
export { parsePack } from './pack/parsePack';
export { PriceListSchema } from './priceListSchema';
export { readPriceList } from './readPriceList';
export { readRows } from './rows/readRows';
export { correctRow, isInRange, isValidRow } from './rows/validateRow';
export { SORT_ORDERS, searchEntries, sortEntries } from './selectRows';
export { readFileSheets } from './table/readFile';
export { readPhotoSheet } from './table/readPhoto';
export { readTextSheet } from './table/readText';
