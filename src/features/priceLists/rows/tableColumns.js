const COLUMN_WIDTHS = {
  pack: 104,
  abv: 60,
  type: 92,
  origin: 116,
  cost: 112,
  casePrice: 104,
  bottlePrice: 92,
  outletPrice: 100,
};
const FIGURE_COLUMNS = [
  'abv',
  'cost',
  'casePrice',
  'bottlePrice',
  'outletPrice',
];
const PRODUCT_COLUMNS = ['pack', 'abv', 'type', 'origin', 'cost'];
const PRICE_COLUMNS = ['casePrice', 'bottlePrice', 'outletPrice'];

export const ROW_NUMBER_WIDTH = 44;

/** Returns the keys of the columns after the product name, or null for the stacked phone layout. */
export function selectColumns({ isPriced, isDesktop, isLargeText, isWide }) {
  if (!isWide || isLargeText) {
    return null;
  }
  if (!isPriced) {
    return PRODUCT_COLUMNS;
  }
  return [
    ...(isDesktop ? PRODUCT_COLUMNS : ['pack', 'cost']),
    ...PRICE_COLUMNS,
  ];
}

export const getColumnStyle = key => ({
  width: COLUMN_WIDTHS[key],
  textAlign: FIGURE_COLUMNS.includes(key) ? 'right' : 'left',
  fontVariant: ['tabular-nums'],
});
