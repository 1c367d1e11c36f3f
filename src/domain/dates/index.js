const MILLISECONDS_PER_DAY = 86_400_000;

const padToTwoDigits = value => String(value).padStart(2, '0');

/** Returns the calendar date of `instant` in the device's time zone. */
export function getLocalDate(instant) {
  const month = padToTwoDigits(instant.getMonth() + 1);
  const day = padToTwoDigits(instant.getDate());
  return `${instant.getFullYear()}-${month}-${day}`;
}

/** Adds `dayCount`, which may be negative, to a YYYY-MM-DD date. */
export function addDays(date, dayCount) {
  const time = Date.parse(date) + dayCount * MILLISECONDS_PER_DAY;
  return new Date(time).toISOString().slice(0, 10);
}
