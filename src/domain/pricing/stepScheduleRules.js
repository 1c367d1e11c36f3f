/**
 * How each kind of step schedule is charged.
 *
 * - `stage` decides when the step is skipped.
 * - `percentBase` is what a percentage applies to; the default is the subtotal.
 * - `isPercentOnly` limits the user's own amount to a percentage.
 * - `isShareOfRevenue` divides by (1 - rate) instead of multiplying.
 */
const customs = {
  stage: 'customs',
  stepKind: 'duty',
  percentBase: 'customsValue',
};
const customsPercent = { ...customs, isPercentOnly: true };
const federalExcise = { stage: 'federalExcise', stepKind: 'excise' };
const nationalExcise = { stage: 'nationalExcise', stepKind: 'excise' };
const stateExcise = { stage: 'state', stepKind: 'excise' };
const statePercent = { stage: 'state', stepKind: 'tax', isPercentOnly: true };
const stateWholesale = { ...statePercent, followsMargin: true };

export const STEP_SCHEDULE_RULES = {
  customsDuty: customs,
  tariff: customsPercent,
  processingFee: customsPercent,
  harborFee: customsPercent,
  federalExcise,
  federalExciseCredit: { ...federalExcise, isCredit: true },
  excise: nationalExcise,
  levy: nationalExcise,
  purchaseTax: { ...statePercent, percentBase: 'netFob' },
  stateExcise,
  stateImportTax: stateExcise,
  stateSurcharge: stateExcise,
  caseFee: stateExcise,
  containerFee: stateExcise,
  surtax: { ...statePercent, percentBase: 'stateExciseAndCaseFee' },
  localExcise: stateExcise,
  wet: {
    stage: 'nationalExcise',
    stepKind: 'tax',
    isPercentOnly: true,
    followsMargin: true,
  },
  wholesaleTax: stateWholesale,
  inspectionFee: stateWholesale,
  distributorFee: { ...stateWholesale, isShareOfRevenue: true },
};
