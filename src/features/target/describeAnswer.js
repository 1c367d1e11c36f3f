import { Decimal } from '../../domain/numbers';
import { getMarketName, getSolutionChange } from '../../domain/pricing';

// The solver gives more than two decimals only where cents miss the target.
const SOLUTION_DECIMALS = 4;

/** Formats a value of the quantity `solveFor`, in that quantity's own unit. */
export function formatSolvedValue(value, context, { isSigned } = {}) {
  const { solveFor, input, format } = context;
  if (solveFor === 'margin') {
    const sign = isSigned && !new Decimal(value).isNegative() ? '+' : '';
    return sign + format.formatPercent(value);
  }
  const currency =
    solveFor === 'fob' ? input.build.buyCurrency : input.market.currency;
  return format.formatMoney(value, currency, {
    maxDecimals: SOLUTION_DECIMALS,
    isSigned,
  });
}

/** Formats the solved value less today's, or returns null without the latter. */
export function formatChange(solution, context) {
  const change = getSolutionChange(solution);
  return change && formatSolvedValue(change, context, { isSigned: true });
}

/** Says what the solved value measures, such as "Ex-cellars per bottle". */
export function describeUnit(solveFor, { build, market }, text) {
  const { t } = text;
  return t(`target.units.${solveFor}`, {
    context: build.discounts.some(Boolean) ? 'discounted' : undefined,
    basis: t(`product.basis.${build.basis}`),
    priceUnit: t(`product.priceUnit.${build.priceUnit}`),
    market: getMarketName(market, text),
  });
}
