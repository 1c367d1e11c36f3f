import { escapeMarkup } from '../escapeMarkup';
import { renderText } from './renderText';
import { estimateTextHeight, estimateTextWidth } from './measureText';
import { CELL_PADDING, FONTS, HEADING_HEIGHT } from './styles';

const HORIZONTAL_INSET = 2 * CELL_PADDING.horizontal;
const RULE_HEIGHT = 1;
// A wider word in a header breaks, and does not widen its column.
const MAX_WORD_WIDTH = 96;

const findLongest = texts =>
  texts.reduce(
    (longest, text) => (text.length > longest.length ? text : longest),
    '',
  );

/** Returns a column width that fits each of `texts` on one line, and each word of `label`. */
export function fitColumnWidth({ label, texts, minWidth }) {
  const longestWord = findLongest(label.toUpperCase().split(' '));
  const width = Math.max(
    estimateTextWidth(findLongest(texts), FONTS.body.size),
    Math.min(estimateTextWidth(longestWord, FONTS.detail.size), MAX_WORD_WIDTH),
  );
  return Math.max(minWidth, Math.ceil(width) + HORIZONTAL_INSET);
}

/** Returns the width left for the first column, which has none of its own. */
export function getFirstColumnWidth(columns, tableWidth) {
  return columns.reduce((rest, { width = 0 }) => rest - width, tableWidth);
}

function renderCell({ text = '', detail, badge, isStrong, isMuted }, column) {
  const className = [
    column.isNumeric && 'numeric',
    isStrong && 'strong',
    isMuted && 'secondary',
  ]
    .filter(Boolean)
    .join(' ');
  const badgeHtml = badge ? ` ${renderText('badge', badge, 'span')}` : '';
  return `<td class="${className}">${escapeMarkup(text)}${badgeHtml}${renderText('detail', detail)}</td>`;
}

function estimateCellHeight({ text = '', detail, badge }, { width }) {
  const textWidth = width - HORIZONTAL_INSET;
  const line = badge ? `${text} ${badge}` : text;
  return (
    estimateTextHeight(line, FONTS.body, textWidth) +
    estimateTextHeight(detail, FONTS.detail, textWidth)
  );
}

function createRowGroup(rows, columns) {
  const rowsHtml = rows.map(
    cells =>
      `<tr>${cells.map((cell, index) => renderCell(cell, columns[index])).join('')}</tr>`,
  );
  const height = rows.reduce((sum, cells) => {
    const cellHeights = cells.map((cell, index) =>
      estimateCellHeight(cell, columns[index]),
    );
    return sum + Math.max(...cellHeights) + CELL_PADDING.vertical;
  }, CELL_PADDING.vertical + RULE_HEIGHT);
  return { html: `<tbody>${rowsHtml.join('')}</tbody>`, height };
}

function createHead(title, columns) {
  const cells = columns.map(
    ({ label, width, isNumeric }) =>
      `<th class="label${isNumeric ? ' numeric' : ''}" style="width: ${width}px">${escapeMarkup(label)}</th>`,
  );
  const labelHeights = columns.map(({ label, width }) =>
    estimateTextHeight(
      label.toUpperCase(),
      FONTS.detail,
      width - HORIZONTAL_INSET,
    ),
  );
  return {
    html: `${renderText('heading', title, 'h2')}<table><thead><tr>${cells.join('')}</tr></thead>`,
    height:
      (title ? HEADING_HEIGHT : 0) +
      Math.max(...labelHeights) +
      2 * CELL_PADDING.vertical,
  };
}

/**
 * Returns `{ head, groups }`, which pagination can split between groups.
 * `columns` are `{ label, width, isNumeric }`. Each of `rowGroups` is an array
 * of rows, and a cell is `{ text, detail, badge, isStrong, isMuted }`.
 */
export function createTable({ title, columns, rowGroups }, tableWidth) {
  const [firstColumn, ...otherColumns] = columns;
  const sizedColumns = [
    { ...firstColumn, width: getFirstColumnWidth(columns, tableWidth) },
    ...otherColumns,
  ];
  return {
    head: createHead(title, sizedColumns),
    groups: rowGroups.map(rows => createRowGroup(rows, sizedColumns)),
  };
}
