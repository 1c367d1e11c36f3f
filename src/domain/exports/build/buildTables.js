import { joinDetails } from '../../text';

// Each function returns the argument of createTable for one part of the build PDF.
import {
  describeBadge,
  describeRateAmount,
  describeRateScope,
  describeRateSource,
  describeSchedule,
  describeStep,
  listOfferedDeals,
} from '../../pricing';
import {} from '../labels';

const AMOUNT_COLUMN_WIDTH = 120;

const createAmountColumn = label => ({
  label,
  width: AMOUNT_COLUMN_WIDTH,
  isNumeric: true,
});

const getBadgeLabel = (badge, text) => badge && describeBadge(badge, text);

function createStepRow(step, text) {
  const { label, formula } = describeStep(step, text);
  const isSkipped = step.skippedBecause !== null;
  const formatAmount = (amount, options) =>
    isSkipped || amount === null
      ? ''
      : text.format.formatMoney(amount, step.currency, options);
  return [
    {
      text: label,
      detail: formula,
      badge: getBadgeLabel(step.badge, text),
      isStrong: !isSkipped,
      isMuted: isSkipped,
    },
    { text: formatAmount(step.change, { isSigned: true }), isMuted: true },
    { text: formatAmount(step.output), isStrong: true },
  ];
}

export function describeStepsTable(result, scope, text) {
  const { t } = text;
  return {
    title: t(`details.${scope}Steps`),
    columns: [
      { label: t('documents.build.step') },
      createAmountColumn(t('documents.build.change')),
      createAmountColumn(t('documents.build.subtotal')),
    ],
    rowGroups: result.steps
      .filter(step => step.scope === scope)
      .map(step => [createStepRow(step, text)]),
  };
}

/** `outletPrices` are the `{ title, caption, badge, price }` rows that Details shows. */
export function describeOutletPricesTable(outletPrices, currency, text) {
  const { t, format } = text;
  return {
    title: t('details.profits'),
    columns: [
      { label: t('documents.build.outlet') },
      createAmountColumn(t('build.price')),
    ],
    rowGroups: outletPrices.map(({ title, caption, badge, price }) => [
      [
        {
          text: title,
          detail: caption,
          badge: getBadgeLabel(badge, text),
          isStrong: true,
        },
        { text: format.formatMoney(price, currency), isStrong: true },
      ],
    ]),
  };
}

export function describeDealsTable({ deals, currency }, outletLabel, text) {
  const { t, format } = text;
  const formatAmount = amount => format.formatMoney(amount, currency);
  const createRow = deal => [
    {
      text: t('documents.dealQuantity', { count: deal.minCases }),
      detail: t('documents.build.dealDiscount', {
        amount: formatAmount(deal.discountPerCase),
      }),
      isStrong: true,
    },
    ...[deal.casePrice, deal.bottlePrice, deal.outletPrice].map(price => ({
      text: formatAmount(price),
    })),
  ];
  return {
    title: t('build.actions.deals'),
    columns: [
      { label: t('documents.quantity') },
      ...[t('common.case'), t('common.bottle'), outletLabel].map(
        createAmountColumn,
      ),
    ],
    rowGroups: listOfferedDeals(deals).map(deal => [createRow(deal)]),
  };
}

function createRateRow({ rate, badge }, text) {
  const { source, sourceDate, checked } = describeRateSource(rate, text);
  return [
    {
      text: describeSchedule(rate, text),
      detail: describeRateScope(rate, text),
      badge: getBadgeLabel(badge, text),
      isStrong: true,
    },
    { text: describeRateAmount(rate, text) },
    { text: source, detail: joinDetails([sourceDate, checked]) },
  ];
}

export function describeRatesTable({ steps, checkout }, text) {
  const { t } = text;
  const charges = [
    ...steps.filter(step => step.skippedBecause === null),
    ...(checkout?.taxes ?? []),
  ];
  const ratesById = new Map(
    charges.flatMap(({ rates, badge }) =>
      rates.map(rate => [rate.id, { rate, badge }]),
    ),
  );
  return {
    title: t('documents.build.rates'),
    columns: [
      { label: t('documents.build.rate') },
      { label: t('documents.build.amount'), width: 140 },
      { label: t('documents.source'), width: 310 },
    ],
    rowGroups: [...ratesById.values()].map(entry => [
      createRateRow(entry, text),
    ]),
  };
}
