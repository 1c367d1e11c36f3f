const RATE_GROUPS = ['state', 'national', 'optional', 'otherGoods'];

function getGroupName({ schedule, option, status, isApplied }) {
  // A city's tax belongs to the market whatever the product, so it stays in view.
  if (option && (option.state || isApplied)) {
    return 'optional';
  }
  if (status === 'notApplicable') {
    return 'otherGoods';
  }
  if (option) {
    return 'optional';
  }
  return schedule.state ? 'state' : 'national';
}

/** Splits the picker's rows into its non-empty `{ name, rows }` groups, in order. */
export function groupRateRows(rows) {
  return RATE_GROUPS.map(name => ({
    name,
    rows: rows.filter(row => getGroupName(row) === name),
  })).filter(group => group.rows.length > 0);
}
