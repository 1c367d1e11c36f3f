// A block is `{ html, height }`: content that stays on one page.
import { renderText } from './renderText';
import { estimateTextHeight } from './measureText';
import { BOX_PADDING, FONTS } from './styles';

const BOX_INSET = 2 * (BOX_PADDING + 1);
const HEADER_RULE_HEIGHT = 3;
const LABEL_HEIGHT = FONTS.detail.lineHeight;

const getColumnWidth = (width, columnCount) =>
  (width - (columnCount - 1) * BOX_PADDING) / columnCount;

export function createHeaderBlock({ label, title, subtitle }, width) {
  return {
    html: `<header>${renderText('label', label)}${renderText('title', title, 'h1')}${renderText('subtitle', subtitle)}</header>`,
    height:
      (label ? LABEL_HEIGHT : 0) +
      estimateTextHeight(title, FONTS.title, width) +
      estimateTextHeight(subtitle, FONTS.body, width) +
      BOX_PADDING +
      HEADER_RULE_HEIGHT,
  };
}

/** Lays out `fields`, each `{ label, value }`, in one row of `columnCount`. */
export function createFieldsBlock(fields, width, columnCount = fields.length) {
  const columnWidth = getColumnWidth(width, columnCount);
  const columns = fields.map(
    ({ label, value }) =>
      `<div>${renderText('label', label)}${renderText('strong', value)}</div>`,
  );
  const emptyColumns = '<div></div>'.repeat(columnCount - fields.length);
  const heights = fields.map(
    ({ label, value }) =>
      estimateTextHeight(label.toUpperCase(), FONTS.detail, columnWidth) +
      estimateTextHeight(value, FONTS.body, columnWidth),
  );
  return {
    html: `<div class="grid">${columns.join('')}${emptyColumns}</div>`,
    height: Math.max(...heights),
  };
}

/** Lays out `figures`, each `{ label, value }`, with the last one highlighted. */
export function createFiguresBlock(figures, width) {
  const textWidth = getColumnWidth(width, figures.length) - BOX_INSET;
  const boxes = figures.map(({ label, value }, index) => {
    const className = index === figures.length - 1 ? 'box highlighted' : 'box';
    return `<div class="${className}">${renderText('label', label)}${renderText('figure', value)}</div>`;
  });
  const heights = figures.map(({ value }) =>
    estimateTextHeight(value, FONTS.figure, textWidth),
  );
  return {
    html: `<div class="grid">${boxes.join('')}</div>`,
    height: LABEL_HEIGHT + Math.max(...heights) + BOX_INSET,
  };
}

export function createNoteBlock(text, width) {
  return {
    html: renderText('box', text),
    height: estimateTextHeight(text, FONTS.body, width - BOX_INSET) + BOX_INSET,
  };
}

export function createFootnotesBlock(lines, width) {
  return {
    html: lines.map(line => renderText('detail', line)).join(''),
    height: estimateTextHeight(lines.join('\n'), FONTS.detail, width),
  };
}
