// Estimates, in points, for the system font at the table's text sizes.
const FIGURE_CHARACTER_WIDTH = 8.6;
const LABEL_CHARACTER_WIDTH = 7.5;
const TITLE_CHARACTER_WIDTH = 8.6;
const NARROW_CHARACTERS = /[.,\s]/g;
const COLUMN_GAP = 6;
// Spare width goes to the figures until they hold this share of the table.
const FIGURES_SHARE = 0.6;

function estimateFigureWidth(figure) {
  const narrowCount = figure.match(NARROW_CHARACTERS)?.length ?? 0;
  return (figure.length - narrowCount / 2) * FIGURE_CHARACTER_WIDTH;
}

function estimateLongestWordWidth(titles) {
  const lengths = titles
    .flatMap(title => title.split(' '))
    .map(word => word.length);
  return Math.max(0, ...lengths) * TITLE_CHARACTER_WIDTH;
}

/**
 * Returns the width of each figure column of `rows`, each `{ title, figures }`,
 * or null if the columns would force a title to break inside a word.
 */
export function getColumnWidths({ labels, rows, tableWidth, fontScale }) {
  const minWidths = labels.map((label, index) => {
    const textWidth = Math.max(
      label.length * LABEL_CHARACTER_WIDTH,
      ...rows.map(({ figures }) => estimateFigureWidth(figures[index])),
    );
    return textWidth * fontScale + COLUMN_GAP;
  });
  const totalWidth = minWidths.reduce((sum, width) => sum + width, 0);
  const titleWidth =
    estimateLongestWordWidth(rows.map(row => row.title)) * fontScale;
  if (totalWidth + titleWidth > tableWidth) {
    return null;
  }
  const figuresWidth = Math.min(
    tableWidth * FIGURES_SHARE,
    tableWidth - titleWidth,
  );
  const spareWidth = Math.max(0, figuresWidth - totalWidth);
  return minWidths.map(width => width + spareWidth / labels.length);
}
