/** Gives each operation its key, which names its formula text in the translations. */
export function defineOperations(calculations) {
  return Object.fromEntries(
    Object.entries(calculations).map(([key, calculate]) => [
      key,
      { key, calculate },
    ]),
  );
}

export const toFraction = (math, percent) =>
  math.divide(percent, math.constant('100'));

export const takePercent = (math, base, percent) =>
  math.multiply(base, toFraction(math, percent));

export const increaseByPercent = (math, base, percent) =>
  math.multiply(base, math.add(math.constant('1'), toFraction(math, percent)));

const getRemainingShare = (math, percent) =>
  math.subtract(math.constant('1'), toFraction(math, percent));

export const decreaseByPercent = (math, base, percent) =>
  math.multiply(base, getRemainingShare(math, percent));

export const grossUpByPercent = (math, base, percent) =>
  math.divide(base, getRemainingShare(math, percent));

export const sumValues = (math, values) =>
  values.reduce((total, value) => math.add(total, value));

export const toLitres = (math, millilitres) =>
  math.divide(millilitres, math.constant('1000'));

export const ceilToMultiple = (math, value, interval) =>
  math.multiply(math.ceil(math.divide(value, interval)), interval);

export const floorToMultiple = (math, value, interval) =>
  math.multiply(math.floor(math.divide(value, interval)), interval);
