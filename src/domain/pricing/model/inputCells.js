import { OPERATIONS } from './operations';

export const createLabel = name => ({ key: `pricing.labels.${name}` });

export const createScheduleLabel = schedule => ({
  key: `schedules.kinds.${schedule.kind}`,
  schedule,
});

export const getValueType = unit => (unit === 'percent' ? 'percent' : 'rate');

/** Adds the input cell of a build field. An empty field is zero. */
export function addBuildInput(
  cellList,
  field,
  { valueType, currency, isPerProduct = false } = {},
) {
  return cellList.addCell({
    id: field,
    label: createLabel(field),
    readText: build => String(build[field] ?? 0),
    valueType,
    currency,
    isPerProduct,
  });
}

export function addRateInput(chain, schedule, rate) {
  return chain.cellList.addCell({
    id: `${chain.prefix}rate.${schedule.id}.${rate.component ?? 'main'}.${rate.unit}`,
    label: createScheduleLabel(schedule),
    text: rate.amount,
    valueType: getValueType(rate.unit),
    unit: rate.unit,
    rate,
    isPerProduct: true,
  });
}

/** Returns functions that add the cells of the pack's quantities on first use. */
export function createQuantities(cellList, build) {
  const addProductInput = (field, valueType) =>
    addBuildInput(cellList, field, { valueType, isPerProduct: true });
  const units = addProductInput('units', 'number');
  const sizeMl = addProductInput('sizeMl', 'number');
  const abv = addProductInput('abv', 'percent');

  const addQuantity = (id, measure, operation, terms) =>
    cellList.addCell({
      id,
      label: createLabel(id),
      operation,
      terms,
      valueType: 'number',
      measure,
    });
  const getLitres = () =>
    addQuantity('litres', 'litres', OPERATIONS.litres, { units, sizeMl });
  const getBottleLitres = () =>
    addQuantity('bottleLitres', 'litres', OPERATIONS.bottleLitres, { sizeMl });
  const getGallons = () =>
    addQuantity(
      'gallons',
      'gallons',
      build.category === 'wine'
        ? OPERATIONS.wineGallons
        : OPERATIONS.spiritGallons,
      { litres: getLitres() },
    );
  const getDutiableAbv = () =>
    cellList.addCell({
      id: 'dutiableAbv',
      label: createLabel('dutiableAbv'),
      operation: OPERATIONS.truncateAbv,
      terms: { abv },
      valueType: 'percent',
    });
  const addAlcohol = (id, volume, strength) =>
    addQuantity(id, 'alcoholLitres', OPERATIONS.alcoholVolume, {
      volume,
      abv: strength,
    });
  const addProofVolume = (id, volume) =>
    addQuantity(id, id, OPERATIONS.proofVolume, { volume, abv });

  /** Returns the cell of the case's quantity in the unit of a rate. */
  function getCaseQuantity(unit, { truncatesAbv } = {}) {
    switch (unit) {
      case 'perBottle':
        return units;
      case 'perLitre':
        return getLitres();
      case 'perHectolitre':
        return addQuantity(
          'hectolitres',
          'hectolitres',
          OPERATIONS.hectolitres,
          { litres: getLitres() },
        );
      case 'perGallon':
        return getGallons();
      case 'perProofGallon':
        return addProofVolume('proofGallons', getGallons());
      case 'perProofLitre':
        return addProofVolume('proofLitres', getLitres());
      case 'perLAA':
        return truncatesAbv
          ? addAlcohol('dutiableAlcoholLitres', getLitres(), getDutiableAbv())
          : addAlcohol('alcoholLitres', getLitres(), abv);
      default:
        throw new Error(`unit "${unit}" has no quantity`);
    }
  }

  return {
    units,
    getCaseQuantity,
    getBottleLitres,
    getBottleAlcohol: () =>
      addAlcohol('bottleAlcoholLitres', getBottleLitres(), abv),
  };
}
