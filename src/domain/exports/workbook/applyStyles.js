// SheetJS writes no fonts or fills, but it does write one cell format for each
// distinct number format. So a cell's `z` is the key 'styleName|numberFormat',
// and applyStyles expands those keys in the finished style sheet.

const renderFont = ({ size = 11, color = '0F172A', isBold }) =>
  `<font>${isBold ? '<b/>' : ''}<sz val="${size}"/><color rgb="FF${color}"/><name val="Calibri"/></font>`;

const renderFill = color =>
  `<fill><patternFill patternType="solid"><fgColor rgb="FF${color}"/></patternFill></fill>`;

const HEADER = { isBold: true, color: 'FFFFFF', fill: '4F46E5', wraps: true };

const STYLES = {
  title: { isBold: true, size: 16 },
  subtitle: { color: '5B6B82' },
  paragraph: { color: '5B6B82', wraps: true },
  header: HEADER,
  numberHeader: { ...HEADER, alignment: 'right' },
  text: { hasRule: true, wraps: true },
  note: { color: '5B6B82', hasRule: true, wraps: true },
  number: { hasRule: true },
  input: { color: '1D4ED8', fill: 'FEF9C3', hasRule: true },
  price: { isBold: true, fill: 'EEF2FF', hasRule: true },
};
const STYLE_NAMES = Object.keys(STYLES);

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
  const { fill, hasRule, wraps, alignment = 'general' } = STYLES[styleName];
  const fontId = STYLE_NAMES.indexOf(styleName) + 1;
  const fillId = fill ? FILL_COLORS.indexOf(fill) + RESERVED_FILLS.length : 0;
  return (
    `<xf numFmtId="${numberFormatId}" fontId="${fontId}" fillId="${fillId}" borderId="${hasRule ? 1 : 0}" xfId="0"` +
    ' applyNumberFormat="1" applyFont="1" applyFill="1" applyBorder="1" applyAlignment="1">' +
    `<alignment horizontal="${alignment}" vertical="center" wrapText="${wraps ? 1 : 0}"/></xf>`
  );
}

function replaceElement(xml, tagName, children) {
  return xml.replace(
    new RegExp(`<${tagName}[ >].*</${tagName}>`),
    () =>
      `<${tagName} count="${children.length}">${children.join('')}</${tagName}>`,
  );
}

/** Returns the xl/styles.xml of SheetJS with every style key expanded. */
export function applyStyles(stylesXml) {
  const keyPattern = /<numFmt numFmtId="(\d+)" formatCode="(\w+)\|([^"]*)"/g;
  const numberFormats = [];
  let xml = stylesXml;

  for (const [, id, styleName, formatCode] of stylesXml.matchAll(keyPattern)) {
    const customId = FIRST_CUSTOM_FORMAT_ID + numberFormats.length;
    const isGeneral = formatCode === 'General';
    if (!isGeneral) {
      numberFormats.push(
        `<numFmt numFmtId="${customId}" formatCode="${formatCode}"/>`,
      );
    }
    xml = xml.replace(
      new RegExp(`<xf numFmtId="${id}" [^>]*/>`),
      renderCellFormat(styleName, isGeneral ? 0 : customId),
    );
  }

  const fonts = [{}, ...Object.values(STYLES)].map(renderFont);
  const fills = [...RESERVED_FILLS, ...FILL_COLORS.map(renderFill)];
  xml = replaceElement(xml, 'numFmts', numberFormats);
  xml = replaceElement(xml, 'fonts', fonts);
  xml = replaceElement(xml, 'fills', fills);
  return replaceElement(xml, 'borders', BORDERS);
}
