export const TEST_DATE = '2027-01-15';

/** A clock fixed at noon, local time, on `date`. */
export function createFakeClock(date = TEST_DATE) {
  let now = new Date(`${date}T12:00:00`);
  return {
    getNow: () => now,
    setNow(instant) {
      now = instant;
    },
  };
}
