import { lightFormat } from 'date-fns/lightFormat';

const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the calendar date of `instant` in the device's time zone. */
export function getLocalDate(instant) {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Adds `dayCount`, which may be negative, to a YYYY-MM-DD date. */
export function addDays(date, dayCount) {
  const time = Date.parse(date) + dayCount * MILLISECONDS_PER_DAY;
  return new Date(time).toISOString().slice(0, 10);
}
