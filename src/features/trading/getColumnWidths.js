// Upper estimates, in points, for the system font at the table's text sizes.
const FIGURE_CHARACTER_WIDTH = 9;
const LABEL_CHARACTER_WIDTH = 8;
const MIN_TITLE_WIDTH = 88;
const COLUMN_GAP = 6;
// Spare width goes to the figures until they hold this share of the table.
const FIGURES_SHARE = 0.6;

/**
 * Returns the width of each figure column, or null if the columns would leave
 * the titles too little of `tableWidth`. `figureRows` are arrays of strings.
 */
export function getColumnWidths({ labels, figureRows, tableWidth, fontScale }) {
  const minWidths = labels.map((label, index) => {
    const textWidth = Math.max(
      label.length * LABEL_CHARACTER_WIDTH,
      ...figureRows.map(row => row[index].length * FIGURE_CHARACTER_WIDTH),
    );
    return textWidth * fontScale + COLUMN_GAP;
  });
  const totalWidth = minWidths.reduce((sum, width) => sum + width, 0);
  if (totalWidth + MIN_TITLE_WIDTH * fontScale > tableWidth) {
    return null;
  }
  const spareWidth = Math.max(0, tableWidth * FIGURES_SHARE - totalWidth);
  return minWidths.map(width => width + spareWidth / labels.length);
}
