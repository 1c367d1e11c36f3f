// Lengths are CSS pixels. Pagination computes heights from the same constants.
export const PAGE_MARGIN = 48;
export const FOOTER_HEIGHT = 32;
export const BLOCK_GAP = 16;
export const BOX_PADDING = 12;
export const CELL_PADDING = { horizontal: 6, vertical: 5 };
export const HEADING_HEIGHT = 26;

export const FONTS = {
  title: { size: 24, lineHeight: 30 },
  figure: { size: 22, lineHeight: 28 },
  body: { size: 12, lineHeight: 16 },
  detail: { size: 10, lineHeight: 14 },
};

const COLORS = {
  text: '#0f172a',
  secondary: '#5b6b82',
  accent: '#4f46e5',
  tint: '#eef2ff',
  border: '#dde5f0',
  warning: '#92400e',
  warningTint: '#fef3c7',
};

const renderFont = ({ size, lineHeight }) =>
  `font-size: ${size}px; line-height: ${lineHeight}px;`;

export function renderStyles({ pageSize, width, height }) {
  return `
@page { size: ${pageSize.width}pt ${pageSize.height}pt; margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; }
body { width: ${width}px; color: ${COLORS.text}; ${renderFont(FONTS.body)}
  font-family: -apple-system, Roboto, Helvetica, Arial, sans-serif;
  font-variant-numeric: tabular-nums; overflow-wrap: anywhere; }
.page { position: relative; width: ${width}px; min-height: ${height}px; background: white;
  padding: ${PAGE_MARGIN}px ${PAGE_MARGIN}px ${FOOTER_HEIGHT}px; }
.page + .page { page-break-before: always; }
.block { margin-bottom: ${BLOCK_GAP}px; }
footer { position: absolute; left: ${PAGE_MARGIN}px; right: ${PAGE_MARGIN}px; bottom: 10px; display: flex;
  justify-content: space-between; gap: 16px; color: ${COLORS.secondary}; white-space: nowrap; ${renderFont(FONTS.detail)} }
.source { min-width: 0; overflow: hidden; text-overflow: ellipsis; }
header { padding-bottom: ${BOX_PADDING}px; border-bottom: 3px solid ${COLORS.accent}; }
.title { font-weight: 800; letter-spacing: -0.4px; ${renderFont(FONTS.title)} }
.heading { height: ${HEADING_HEIGHT}px; font-size: 14px; line-height: 22px; font-weight: 700; }
.label { color: ${COLORS.secondary}; font-weight: 700; letter-spacing: 0.3px; text-transform: uppercase; ${renderFont(FONTS.detail)} }
header .label, .highlighted .label, .highlighted .figure { color: ${COLORS.accent}; }
.subtitle, .detail, .secondary { color: ${COLORS.secondary}; }
.detail { font-weight: 400; ${renderFont(FONTS.detail)} }
.strong { font-weight: 600; }
.badge { padding: 1px 5px; border-radius: 4px; background: ${COLORS.warningTint}; color: ${COLORS.warning};
  font-size: 10px; line-height: 1; font-weight: 700; white-space: nowrap; }
.grid { display: flex; gap: ${BOX_PADDING}px; }
.grid > div { flex: 1; min-width: 0; }
.box { padding: ${BOX_PADDING}px; border: 1px solid ${COLORS.border}; border-radius: 10px; white-space: pre-line; }
.highlighted { border-color: ${COLORS.tint}; background: ${COLORS.tint}; }
.figure { font-weight: 800; ${renderFont(FONTS.figure)} }
table { width: 100%; border-spacing: 0; table-layout: fixed; }
tr { page-break-inside: avoid; }
th, td { padding: ${CELL_PADDING.vertical}px ${CELL_PADDING.horizontal}px; text-align: left; vertical-align: top; }
th.label { background: ${COLORS.tint}; color: ${COLORS.accent}; vertical-align: bottom; }
tbody tr:last-child td { border-bottom: 1px solid ${COLORS.border}; }
tbody tr + tr td { padding-top: 0; color: ${COLORS.accent}; }
.numeric { text-align: right; }`;
}
