/**
 * Returns the index of a row dragged by `distance` points from `fromIndex`.
 * It passes a neighbour once it covers half of that neighbour's height.
 */
export function getDropIndex(rowHeights, fromIndex, distance) {
  const direction = Math.sign(distance);
  let remainingDistance = Math.abs(distance);
  let index = fromIndex;
  while (remainingDistance > rowHeights[index + direction] / 2) {
    index += direction;
    remainingDistance -= rowHeights[index];
  }
  return index;
}
