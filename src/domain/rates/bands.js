import { listScheduleRates, listSchedules } from './scheduleIndex';

const boundsBySchedules = new WeakMap();

/** Truncates a decimal string to one decimal place, as a number. */
export const truncateAbv = abv => parseFloat(/^-?\d+(\.\d)?/.exec(abv)[0]);

function collectBounds(rates, fields) {
  const bounds = rates.flatMap(rate => fields.map(field => rate[field]));
  return Array.from(new Set(bounds)).filter(bound => bound !== undefined);
}

function getBounds(rateSet, location) {
  const schedules = listSchedules(rateSet, location);
  if (!boundsBySchedules.has(schedules)) {
    const rates = schedules.flatMap(schedule =>
      listScheduleRates(rateSet, schedule.id),
    );
    boundsBySchedules.set(schedules, {
      abv: collectBounds(rates, ['abvAbove', 'abvFrom', 'abvBelow', 'abvUpTo']),
      size: collectBounds(rates, ['sizeAboveMl', 'sizeUpToMl']),
    });
  }
  return boundsBySchedules.get(schedules);
}

/** Increases each time `value` reaches a bound, and again when it passes it. */
function getBandIndex(bounds, value) {
  return bounds.reduce((index, bound) => index + Math.sign(value - bound), 0);
}

/** Two products have the same key only if they fall in the same band of every schedule in `location`. */
export function getBandKey(rateSet, location, { abv, sizeMl }) {
  const bounds = getBounds(rateSet, location);
  return [
    getBandIndex(bounds.abv, Number(abv)),
    getBandIndex(bounds.abv, truncateAbv(abv)),
    getBandIndex(bounds.size, sizeMl),
  ].join();
}
