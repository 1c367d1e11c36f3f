// Glyph widths in ems, rounded up from the semibold system fonts.
const BASE_WIDTH = 0.56;
const EXTRA_WIDTHS = [
  { pattern: /[A-ZÀ-Þmw%@]/g, width: 0.16 },
  { pattern: /[MWmw%@]/g, width: 0.2 },
  { pattern: /[\u0400-\u04ff]/g, width: 0.16 },
  { pattern: /[\u2e80-\uffff]/g, width: 0.5 },
];
const SPACE_WIDTH = 0.3;

/** Returns an upper estimate, in pixels, of the width of `text` on one line. */
export function estimateTextWidth(text, fontSize) {
  const ems = EXTRA_WIDTHS.reduce(
    (sum, { pattern, width }) =>
      sum + (text.match(pattern)?.length ?? 0) * width,
    text.length * BASE_WIDTH,
  );
  return ems * fontSize;
}

function estimateWrappedLineCount(paragraph, fontSize, maxWidth) {
  if (estimateTextWidth(paragraph, fontSize) <= maxWidth) {
    return 1;
  }
  let lineCount = 1;
  let lineWidth = 0;
  for (const word of paragraph.split(' ')) {
    const wordWidth = estimateTextWidth(word, fontSize);
    if (lineWidth > 0 && lineWidth + wordWidth > maxWidth) {
      lineCount += 1;
      lineWidth = 0;
    }
    lineCount += Math.floor(wordWidth / maxWidth);
    lineWidth += (wordWidth % maxWidth) + SPACE_WIDTH * fontSize;
  }
  return lineCount;
}

/** Returns an upper estimate of the height of `text` wrapped at `maxWidth`. */
export function estimateTextHeight(text, { size, lineHeight }, maxWidth) {
  if (!text) {
    return 0;
  }
  const lineCount = text
    .split('\n')
    .reduce(
      (sum, line) => sum + estimateWrappedLineCount(line, size, maxWidth),
      0,
    );
  return lineCount * lineHeight;
}
