/** Returns the key of a currency pair in the remembered exchange rates. */
export function getPairKey(from, to) {
  return `${from}/${to}`;
}
