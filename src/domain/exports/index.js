export { createBuildPdf } from './build/createBuildPdf';
export { createBuildWorkbook } from './build/createBuildWorkbook';
export { mapInChunks } from './chunks';
export { createComparisonCsv } from './comparison/createComparisonCsv';
export { createComparisonText } from './comparison/createComparisonText';
export { createComparisonWorkbook } from './comparison/createComparisonWorkbook';
export { createCustomerCsv } from './customerSheet/createCustomerCsv';
export { createCustomerPdf } from './customerSheet/createCustomerPdf';
export { createCustomerSheet } from './customerSheet/createCustomerSheet';
export { createCustomerText } from './customerSheet/createCustomerText';
export { createCustomerWorkbook } from './customerSheet/createCustomerWorkbook';
export { createProductPricer } from './customerSheet/createProductPricer';
export {
  describeAbv,
  describePack,
  describeStatus,
} from './customerSheet/describeCustomerSheet';
export { getPageSize } from './html/renderPages';
export { createPriceListCsv } from './priceList/createPriceListCsv';
export { createPriceListWorkbook } from './priceList/createPriceListWorkbook';
