const indexesByRateSet = new WeakMap();

function createIndex(rateSet) {
  const entries = new Map(
    rateSet.schedules.map(schedule => [schedule.id, { schedule, rates: [] }]),
  );
  rateSet.rates.forEach(rate => entries.get(rate.scheduleId).rates.push(rate));
  return { entries, schedulesByLocation: new Map() };
}

function getIndex(rateSet) {
  if (!indexesByRateSet.has(rateSet)) {
    indexesByRateSet.set(rateSet, createIndex(rateSet));
  }
  return indexesByRateSet.get(rateSet);
}

export function findSchedule(rateSet, scheduleId) {
  return getIndex(rateSet).entries.get(scheduleId)?.schedule;
}

/** Returns every row of a schedule, for all goods and dates. */
export function listScheduleRates(rateSet, scheduleId) {
  return getIndex(rateSet).entries.get(scheduleId)?.rates ?? [];
}

/** Returns true when a national or state record applies in `location`. */
export function isInJurisdiction(record, location) {
  return (
    record.country === location.country &&
    (record.state === null || record.state === location.state)
  );
}

/** Returns the national and state schedules of a `{ country, state }` location. */
export function listSchedules(rateSet, location) {
  const { schedulesByLocation } = getIndex(rateSet);
  const key = `${location.country}-${location.state}`;
  if (!schedulesByLocation.has(key)) {
    schedulesByLocation.set(
      key,
      rateSet.schedules.filter(schedule =>
        isInJurisdiction(schedule, location),
      ),
    );
  }
  return schedulesByLocation.get(key);
}
