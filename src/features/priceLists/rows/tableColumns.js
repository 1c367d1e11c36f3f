const COLUMN_WIDTHS = {
  pack: 100,
  abv: 56,
  type: 84,
  origin: 108,
  cost: 104,
  casePrice: 100,
  bottlePrice: 88,
  outletPrice: 104,
};
const PRICE_COLUMNS = ['casePrice', 'bottlePrice', 'outletPrice'];
const COLUMN_GAP = 8;
// The row number, the padding and the narrowest product name that reads well.
const RESERVED_WIDTH = 300;
const PREFERRED_RESERVED_WIDTH = 400;

export const ROW_NUMBER_WIDTH = 44;

/** Details that have a column where the table is wide enough, and else go under the name. */
export const DETAIL_COLUMNS = ['pack', 'abv', 'type', 'origin'];

const measureColumns = keys =>
  keys.reduce((sum, key) => sum + COLUMN_WIDTHS[key] + COLUMN_GAP, 0);

/** Returns the keys of the columns after the product name, or null for the stacked phone layout. */
export function selectColumns({ isPriced, tableWidth }) {
  const figureColumns = ['cost', ...(isPriced ? PRICE_COLUMNS : [])];
  const candidates = [
    [...DETAIL_COLUMNS, ...figureColumns],
    ['pack', ...figureColumns],
  ];
  const fits = (keys, reservedWidth) =>
    measureColumns(keys) + reservedWidth <= tableWidth;
  return (
    candidates.find(keys => fits(keys, PREFERRED_RESERVED_WIDTH)) ??
    (isPriced && fits(figureColumns, RESERVED_WIDTH) ? figureColumns : null)
  );
}

export const getColumnStyle = key => ({
  width: COLUMN_WIDTHS[key],
  textAlign: DETAIL_COLUMNS.includes(key) ? 'left' : 'right',
  fontVariant: ['tabular-nums'],
});
