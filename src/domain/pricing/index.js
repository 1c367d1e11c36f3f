export {
  createBuild,
  createBuildInMarket,
  getDefaultServingMl,
  setCategory,
  setProductType,
} from './builds/createBuild';
export {
  applySupplierTerms,
  followMarketMode,
  moveBuildToMarket,
  setBasis,
  setBuildFields,
  setBuyCurrency,
  setExchangeRate,
  setMode,
  setOrigin,
} from './builds/editBuild';
export {
  findExchangeRate,
  getConversion,
  isUsableRate,
} from './builds/exchangeRates';
export { validateBuild } from './builds/validateBuild';
export { checkNumber, checkOptionalNumber } from './checkNumber';
export {
  BASES,
  CATEGORIES,
  COST_STARTS,
  DEFAULT_ABV,
  LIMITS,
  MAX_DEALS,
  MAX_DISCOUNTS,
  MAX_TIERS,
  MODES,
  ORIGIN_COUNTRIES,
  OUTLETS,
  PRICE_ENDINGS,
  PRODUCT_TYPES,
  PROFIT_KINDS,
  PURCHASE_CURRENCIES,
  STEP_KINDS,
} from './constants';
export {
  createListPricer,
  createRowBuild,
  PROFILE_FIELDS,
} from './createListPricer';
export {
  createSpreadsheetModel,
  resolveFormula,
} from './createSpreadsheetModel';
export {
  CONTROL_FORMULA_STATES,
  ESTIMATE_STATES,
  getMarketCurrency,
  getStateType,
  listRegions,
  MARKET_COUNTRIES,
} from './jurisdictions';
export { listRateRows } from './listRateRows';
export {
  createMarket,
  createTier,
  getCostStart,
  setCostStart,
} from './markets/createMarket';
export { listControlInputs } from './markets/listControlInputs';
export {
  applyDefaultRates,
  applySchedule,
  listMarketScheduleIds,
  removeSchedule,
  setRateOption,
} from './markets/marketSchedules';
export {
  addStep,
  canRemoveStep,
  getEquivalentPercent,
  getWholesaleMargin,
  listStepUnits,
  moveStep,
  removeStep,
  updateStep,
} from './markets/marketSteps';
export { resetRateOverride, setRateOverride } from './markets/rateOverrides';
export { setJurisdiction } from './markets/setJurisdiction';
export { validateMarket, validateRateAmount } from './markets/validateMarket';
export { getFxSensitivity, getUpcomingChanges } from './outlook';
export { getOverrideScope } from './plan/overrideScope';
export { needsControlFormula } from './plan/planStateControl';
export { priceBuild } from './priceBuild';
export { getSolutionChange, getStepsChange } from './result/differences';
export { listOfferedDeals } from './result/priceDeals';
export {
  BuildSchema,
  CurrencySchema,
  DecimalSchema,
  MarketSchema,
} from './schemas';
export { listPricePoints } from './targets/listPricePoints';
export { solveTarget } from './targets/solveTarget';
export { applySolution } from './targets/targetVariables';
export {
  describeConversion,
  describeExchangeRateSource,
  describeMode,
  getProductName,
} from './text/describeBuild';
export {
  describeError,
  describeErrorWithField,
  describeNotice,
  describeTargetFailure,
  describeUpcomingChange,
} from './text/describeMessages';
export {
  describeBadge,
  describeRateAmount,
  describeRateOption,
  describeRateScope,
  describeRateSource,
  describeRateUnit,
  describeSchedule,
  getMarketName,
} from './text/describeRates';
export {
  describeBreakdownPart,
  describeMarketStep,
  describeStep,
  describeTier,
} from './text/describeSteps';
