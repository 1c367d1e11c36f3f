export const RATE_UNITS = [
  'perCase',
  'perBottle',
  'perLitre',
  'perHectolitre',
  'perLAA',
  'perGallon',
  'perProofGallon',
  'perProofLitre',
  'percent',
];

/** Kinds that are steps of a market, in their default order. */
export const STEP_SCHEDULE_KINDS = [
  'customsDuty',
  'tariff',
  'processingFee',
  'harborFee',
  'federalExcise',
  'federalExciseCredit',
  'excise',
  'levy',
  'purchaseTax',
  'stateExcise',
  'stateImportTax',
  'stateSurcharge',
  'caseFee',
  'containerFee',
  'surtax',
  'localExcise',
  'wet',
  'wholesaleTax',
  'inspectionFee',
  'distributorFee',
];

/** Kinds that apply to the retail sale. They are never steps of a market. */
export const RETAIL_SCHEDULE_KINDS = [
  'retailerFee',
  'vat',
  'gst',
  'minimumPrice',
  'retailTax',
  'retailVolumeTax',
];

/**
 * The constants of control-state formulas. The rows of a `controlMarkup`
 * schedule define which goods the formula prices, and the rows of a
 * `stateMarkup` schedule the goods that a state prices with no known formula.
 */
export const CONTROL_SCHEDULE_KINDS = [
  'stateMarkup',
  'controlMarkup',
  'controlExcise',
  'additionalMarkup',
  'bailment',
  'bailmentSurcharge',
  'bottleCharge',
  'deliveryFee',
  'floorPrice',
  'handling',
  'licenseeDiscount',
  'licenseeMarkup',
  'markupThreshold',
  'minimumRetailMarkup',
  'mixedBeverageCharge',
  'roundingThreshold',
  'specificTax',
  'stateFreight',
  'upperTierCharge',
  'upperTierMarkup',
];

export const SCHEDULE_KINDS = [
  ...STEP_SCHEDULE_KINDS,
  ...RETAIL_SCHEDULE_KINDS,
  ...CONTROL_SCHEDULE_KINDS,
];
