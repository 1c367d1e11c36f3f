import { isInRange } from '../rows/validateRow';
import { findPack } from './parsePack';

const getDistanceFromCenter = ({ x, y, width, height }) =>
  Math.hypot(x + width / 2 - 0.5, y + height / 2 - 0.5);

/** Text recognition reads a 0 inside a number as the letter O, and 'ml' as 'mI' or 'm1'. */
function repairText(text) {
  return text
    .replace(/(?<=\d)[Oo]+(?=\d| ?(?:[mMcC][lLI1]|[xX×]))/g, letters =>
      '0'.repeat(letters.length),
    )
    .replace(/(?<=\d ?[mMcC])[I1|](?![a-z\d])/g, 'l');
}

/**
 * Selects the pack from the lines of one photo: the complete notation nearest to
 * the center, else a lone size such as a bottle's label states (`units` is null).
 *
 * @returns {?{units: ?number, sizeMl: number}}
 */
export function findScannedPack(lines) {
  const texts = [...lines]
    .sort((a, b) => getDistanceFromCenter(a) - getDistanceFromCenter(b))
    .map(line => repairText(line.text))
    .filter(text => /\d/.test(text));
  // A carton can print '6 bottles' and '70cl' on separate lines.
  const joinedPack = findPack(texts.join('; '));
  const hasSize = ({ sizeMl }) => isInRange('sizeMl', sizeMl);
  const pack =
    [...texts.map(text => findPack(text)), joinedPack].find(
      candidate => hasSize(candidate) && isInRange('units', candidate.units),
    ) ?? (hasSize(joinedPack) && joinedPack.units === null ? joinedPack : null);
  return pack && { units: pack.units, sizeMl: pack.sizeMl };
}
