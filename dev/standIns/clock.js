/** A running clock that starts at noon on `date`, or the real one without it. */
export function createClockStandIn(date) {
  const offset = date ? new Date(`${date}T12:00:00`) - Date.now() : 0;
  return { getNow: () => new Date(Date.now() + offset) };
}
