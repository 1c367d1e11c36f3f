import { Decimal } from '../../numbers';
import { PRICE_ENDING_RULES } from '../constants';
import { needsControlFormula } from '../plan/planStateControl';
import { priceBuild } from '../priceBuild';
import { checkTargetPrice, createSolver } from './solveTarget';

// These states' own prices end in a multiple of five cents.
const NICKEL_STATES = ['MT', 'NC', 'OR'];

function findCenterPrice(input) {
  if (!checkTargetPrice(input.targetPrice)) {
    return input.targetPrice;
  }
  const result = priceBuild(input);
  if (!result.ok) {
    return null;
  }
  const tier =
    input.build.outlet === 'retail' &&
    result.tiers.find(({ id }) => id === input.tierId);
  return tier ? tier.price : result.outletPrice;
}

function getEnding(input) {
  const { build, market } = input;
  const isNickelPrice =
    build.outlet === 'retail' &&
    NICKEL_STATES.includes(market.state) &&
    needsControlFormula(input);
  return isNickelPrice ? '95' : (market.priceEnding ?? '99');
}

/** A higher `centerPrice` uses a larger interval: 14.99, 15.99, but 104.99, 109.99. */
function getInterval(centerPrice, endingInterval) {
  if (centerPrice.gte(500)) {
    return '25';
  }
  return centerPrice.gte(100) ? '5' : endingInterval;
}

/** Returns the payable FOB at `count` price points around the target, or around today's price. */
export function listPricePoints({ count = 7, ...input }) {
  const center = findCenterPrice(input);
  if (center === null) {
    return [];
  }
  const ending = PRICE_ENDING_RULES[getEnding(input)];
  const centerPrice = new Decimal(center);
  const interval = new Decimal(getInterval(centerPrice, ending.interval));
  const centerIndex = centerPrice
    .plus(ending.offset)
    .dividedBy(interval)
    .toDecimalPlaces(0)
    .toNumber();
  const firstIndex = Math.max(1, centerIndex - Math.floor(count / 2));
  const solve = createSolver({ ...input, solveFor: 'fob' });
  return Array.from({ length: count }, (_, index) => {
    const targetPrice = interval
      .times(firstIndex + index)
      .minus(ending.offset)
      .toFixed(2);
    const solution = solve(targetPrice);
    // Rounding down keeps a quoted cost within its price point.
    const quotedValue = solution.ok
      ? new Decimal(solution.value).toFixed(2, Decimal.ROUND_DOWN)
      : null;
    return { targetPrice, quotedValue, ...solution };
  });
}
