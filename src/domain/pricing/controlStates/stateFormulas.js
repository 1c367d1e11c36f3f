import { OPERATIONS } from '../model/operations';
import { CONTROL_OPERATIONS } from './controlOperations';

/*
 * Each formula starts at the delivered case cost and ends at the licensee's
 * bottle price. It returns the cell of the state's shelf price (`storePrice`)
 * or of the legal minimum that is quoted instead (`minimumShelfPrice`). With
 * neither, the user's GP applies, above `retailFloor` if there is one.
 * Names in quotes are schedule kinds or label names.
 */

function priceNorthCarolina(formula) {
  formula.addAmount('bailment');
  formula.addMarkup('controlMarkup');
  formula.addStep('exciseAndMarkup', CONTROL_OPERATIONS.twoMarkups, {
    first: 'controlExcise',
    second: 'additionalMarkup',
  });
  formula.addAmount('bailmentSurcharge');
  formula.divideByUnits();
  formula.addAmount('bottleCharge');
  const storePrice = formula.addStep(
    'stateShelfPrice',
    CONTROL_OPERATIONS.roundToNickelAtThreshold,
    { threshold: 'roundingThreshold' },
  );
  formula.addStep('licenseePrice', CONTROL_OPERATIONS.addVolumeChargeHalfEven, {
    quantity: formula.quantities.getBottleLitres(),
    rate: 'mixedBeverageCharge',
  });
  return { storePrice };
}

function priceMichigan(formula) {
  formula.addMarkup('controlMarkup');
  formula.divideByUnits();
  const base = formula.addStep('basePrice', OPERATIONS.round);
  const minimumShelfPrice = formula.addStep(
    'minimumShelfPrice',
    CONTROL_OPERATIONS.threeSpecificTaxes,
    { rate: 'specificTax' },
  );
  formula.addStep('licenseePrice', CONTROL_OPERATIONS.discountOnBase, {
    base,
    rate: 'licenseeDiscount',
  });
  return { minimumShelfPrice };
}

function priceUtah(formula) {
  formula.addAmount('handling');
  formula.addMarkup('controlMarkup');
  formula.divideByUnits();
  return {
    storePrice: formula.addStep(
      'stateShelfPrice',
      CONTROL_OPERATIONS.roundUpToCent,
    ),
  };
}

function addLicenseeDiscount(formula) {
  formula.addStep('licenseePrice', CONTROL_OPERATIONS.roundedDiscount, {
    rate: 'licenseeDiscount',
  });
}

function priceOregon(formula) {
  formula.addStep('stateMarkup', CONTROL_OPERATIONS.tieredMarkup, {
    threshold: 'markupThreshold',
    lowerRate: 'controlMarkup',
    upperCharge: 'upperTierCharge',
    upperRate: 'upperTierMarkup',
  });
  formula.addAmount('stateFreight');
  formula.divideByUnits();
  formula.addStep('rounding', CONTROL_OPERATIONS.roundUpToNickel);
  formula.addAmount('bottleCharge');
  const storePrice = formula.addStep('stateShelfPrice', OPERATIONS.atLeast, {
    minimum: 'floorPrice',
  });
  addLicenseeDiscount(formula);
  return { storePrice };
}

function priceIdaho(formula) {
  formula.addMarkup('controlMarkup');
  formula.divideByUnits();
  const storePrice = formula.addStep(
    'stateShelfPrice',
    CONTROL_OPERATIONS.roundUpTo49Or99,
  );
  addLicenseeDiscount(formula);
  return { storePrice };
}

function priceAlabama(formula) {
  const base = formula.addAmount('stateFreight');
  formula.addMarkup('controlMarkup');
  formula.addMarkup('controlExcise');
  formula.divideByUnits();
  const storePrice = formula.addStep('stateShelfPrice', OPERATIONS.round);
  formula.addStep('licenseePrice', CONTROL_OPERATIONS.licenseeCaseMarkup, {
    base,
    markup: 'licenseeMarkup',
    tax: 'controlExcise',
    units: formula.quantities.units,
  });
  return { storePrice };
}

function priceMontana(formula) {
  formula.addAmount('stateFreight');
  formula.addMarkup('controlMarkup');
  formula.addMarkup('controlExcise');
  formula.divideByUnits();
  const storePrice = formula.addStep(
    'stateShelfPrice',
    CONTROL_OPERATIONS.roundUpToNickel,
  );
  addLicenseeDiscount(formula);
  return { storePrice };
}

function priceIowa(formula) {
  formula.addMarkup('controlMarkup');
  formula.divideByUnits();
  formula.addStep('stateWholesalePrice', OPERATIONS.round);
  formula.addAmount('bottleCharge');
  return {};
}

function priceWestVirginia(formula) {
  formula.addMarkup('controlMarkup');
  formula.addAmount('deliveryFee');
  formula.divideByUnits();
  const base = formula.addStep('stateWholesalePrice', OPERATIONS.round);
  return {
    retailFloor: formula.createFloor(
      'minimumShelfPrice',
      CONTROL_OPERATIONS.markupRoundedUp,
      { base, rate: 'minimumRetailMarkup' },
    ),
  };
}

export const STATE_FORMULAS = {
  AL: priceAlabama,
  IA: priceIowa,
  ID: priceIdaho,
  MI: priceMichigan,
  MT: priceMontana,
  NC: priceNorthCarolina,
  OR: priceOregon,
  UT: priceUtah,
  WV: priceWestVirginia,
};
