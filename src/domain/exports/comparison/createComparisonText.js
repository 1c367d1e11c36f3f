import { describeTier, getMarketName } from '../../pricing';
import { joinDetails } from '../../text';
import { describeBadges } from '../labels';
import {
  describeComparisonFile,
  describeComparisonTitle,
  describeRowNote,
} from './describeComparison';

function describeRow({ market, result }, text) {
  const { t, format } = text;
  const heading = `${getMarketName(market, text)} (${market.currency})`;
  const note = describeRowNote(result, text);
  if (!result.ok) {
    return [heading, note];
  }
  const describePrice = (labelKey, price) =>
    `${t(labelKey)} ${format.formatMoney(price, market.currency)}`;
  const prices = joinDetails([
    describePrice('common.case', result.casePrice),
    describePrice('common.bottle', result.bottlePrice),
    `${describePrice('common.shelf', result.shelfPrice)} (${describeTier(result.tiers[0], text)})`,
    describePrice('common.list', result.listPrice),
  ]);
  return [
    joinDetails([heading, describeBadges(result.badges, text)]),
    prices,
    note,
  ];
}

export function createComparisonText(comparison, text) {
  const { title, subtitle } = describeComparisonTitle(comparison, text);
  const message = [
    [title, subtitle],
    ...comparison.rows.map(row => describeRow(row, text)),
  ]
    .map(lines => lines.join('\n'))
    .join('\n\n');
  return { ...describeComparisonFile(comparison, 'txt', text), message };
}
