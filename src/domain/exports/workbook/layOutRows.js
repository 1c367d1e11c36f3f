// Heights are in points, and widths in characters.
const LINE_HEIGHT = 15;
const ROW_PADDING = 4;
const TITLE_HEIGHT = 28;
// The indent, and the space that wrapping at words leaves unused.
const UNUSED_WIDTH = 3;

const hasStyle = (cell, styleName) => cell?.z.startsWith(`${styleName}|`);

function countLines(text, width) {
  return text
    .split('\n')
    .reduce(
      (sum, line) =>
        sum + Math.max(1, Math.ceil(line.length / (width - UNUSED_WIDTH))),
      0,
    );
}

export function getRowHeight(row, widths) {
  if (hasStyle(row[0], 'title')) {
    return TITLE_HEIGHT;
  }
  const lineCount = row.reduce(
    (max, cell, index) =>
      cell.t === 's' ? Math.max(max, countLines(cell.v, widths[index])) : max,
    1,
  );
  return lineCount * LINE_HEIGHT + ROW_PADDING;
}

/**
 * Returns the SheetJS properties that merge each paragraph across the sheet and
 * fit each row to its wrapped text, which not every viewer does by itself.
 */
export function layOutRows(rows, columnWidths) {
  const sheetWidth = columnWidths.reduce((sum, width) => sum + width, 0);
  const merges = [];
  const rowProperties = rows.map((row, r) => {
    const isParagraph = hasStyle(row[0], 'paragraph');
    if (isParagraph) {
      merges.push({ s: { r, c: 0 }, e: { r, c: columnWidths.length - 1 } });
    }
    return {
      hpt: getRowHeight(row, isParagraph ? [sheetWidth] : columnWidths),
    };
  });
  return { '!merges': merges, '!rows': rowProperties };
}
