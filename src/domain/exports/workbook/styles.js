// SheetJS writes no fonts or fills, but it does write one cell format for each
// distinct number format. So a cell's `z` is the key 'styleName|numberFormat',
// and the style sheet is rewritten from those keys.
import { escapeMarkup } from '../escapeMarkup';

const renderFont = ({ size = 11, color = '0F172A', isBold }) =>
  `<font>${isBold ? '<b/>' : ''}<sz val="${size}"/><color rgb="FF${color}"/><name val="Calibri"/></font>`;

const renderFill = color =>
  `<fill><patternFill patternType="solid"><fgColor rgb="FF${color}"/></patternFill></fill>`;

const HEADER = { isBold: true, color: 'FFFFFF', fill: '4F46E5', wraps: true };
const NUMBER = { alignment: 'right', hasRule: true };

const STYLES = {
  default: { alignment: 'general' },
  title: { isBold: true, size: 16 },
  paragraph: { color: '5B6B82', wraps: true },
  header: HEADER,
  numberHeader: { ...HEADER, alignment: 'right' },
  text: { hasRule: true, wraps: true },
  note: { color: '5B6B82', hasRule: true, wraps: true },
  number: NUMBER,
  input: { ...NUMBER, color: '1D4ED8', fill: 'FEF9C3' },
  price: { ...NUMBER, isBold: true, fill: 'EEF2FF' },
};
const STYLE_NAMES = Object.keys(STYLES);
const DEFAULT_STYLE_KEY = 'default|General';

// The file format reserves the first two fills.
const RESERVED_FILLS = ['none', 'gray125'].map(
  type => `<fill><patternFill patternType="${type}"/></fill>`,
);
const FILL_COLORS = [
  ...new Set(Object.values(STYLES).flatMap(style => style.fill ?? [])),
];
const BORDERS = [
  '',
  '<bottom style="thin"><color rgb="FFDDE5F0"/></bottom>',
].map(bottom => `<border><left/><right/><top/>${bottom}</border>`);

// Lower ids are the built-in number formats.
const FIRST_CUSTOM_FORMAT_ID = 164;

function renderCellFormat(styleName, numberFormatId) {
  const { fill, hasRule, wraps, alignment = 'left' } = STYLES[styleName];
  const fontId = STYLE_NAMES.indexOf(styleName);
  const fillId = fill ? FILL_COLORS.indexOf(fill) + RESERVED_FILLS.length : 0;
  return (
    `<xf numFmtId="${numberFormatId}" fontId="${fontId}" fillId="${fillId}" borderId="${hasRule ? 1 : 0}" xfId="0"` +
    ' applyNumberFormat="1" applyFont="1" applyFill="1" applyBorder="1" applyAlignment="1">' +
    `<alignment horizontal="${alignment}" indent="${alignment === 'general' ? 0 : 1}" vertical="center" wrapText="${wraps ? 1 : 0}"/></xf>`
  );
}

const renderList = (tagName, children) =>
  `<${tagName} count="${children.length}">${children.join('')}</${tagName}>`;

/** Returns the keys of SheetJS's xl/styles.xml, in the order of its cell formats. */
export function readStyleKeys(stylesXml) {
  const keysById = new Map(
    [
      ...stylesXml.matchAll(/<numFmt numFmtId="(\d+)" formatCode="([^"]*)"/g),
    ].map(([, id, key]) => [id, key.replace(/&quot;/g, '"')]),
  );
  const cellFormats = stylesXml.slice(stylesXml.indexOf('<cellXfs'));
  return [...cellFormats.matchAll(/<xf numFmtId="(\d+)"/g)].map(
    ([, id]) => keysById.get(id) ?? DEFAULT_STYLE_KEY,
  );
}

/** Returns an xl/styles.xml with one cell format for each of `styleKeys`. */
export function renderStyleSheet(styleKeys) {
  const styles = styleKeys.map(key => key.split('|'));
  const formatCodes = [...new Set(styles.map(([, formatCode]) => formatCode))];
  const getFormatId = code =>
    FIRST_CUSTOM_FORMAT_ID + formatCodes.indexOf(code);
  const numberFormats = formatCodes.map(
    code =>
      `<numFmt numFmtId="${getFormatId(code)}" formatCode="${escapeMarkup(code)}"/>`,
  );
  const cellFormats = styles.map(([name, code]) =>
    renderCellFormat(name, code === 'General' ? 0 : getFormatId(code)),
  );
  return [
    '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>',
    '<styleSheet xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main">',
    renderList('numFmts', numberFormats),
    renderList('fonts', Object.values(STYLES).map(renderFont)),
    renderList('fills', [...RESERVED_FILLS, ...FILL_COLORS.map(renderFill)]),
    renderList('borders', BORDERS),
    renderList('cellStyleXfs', [
      '<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>',
    ]),
    renderList('cellXfs', cellFormats),
    renderList('cellStyles', [
      '<cellStyle name="Normal" xfId="0" builtinId="0"/>',
    ]),
    '</styleSheet>',
  ].join('');
}
