/** Where the state sets the shelf price, `tierPrices` has one item for all tiers. */
export function getTierPrice({ tierPrices = [] }, tierIndex) {
  return tierPrices[tierIndex] ?? tierPrices[0];
}
