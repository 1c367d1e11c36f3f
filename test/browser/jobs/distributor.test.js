import { readWorkbook } from '../../helpers/workbooks';
import { setUpBrowser } from '../support/setUpBrowser';

const openApp = setUpBrowser();

const ROW_COUNT = 500;

function createSupplierCsv() {
  const lines = Array.from(
    { length: ROW_COUNT - 2 },
    (_, index) => `Cuvée ${index + 1},12/750ml,13,${60 + index}.50`,
  );
  return [
    'Autumn offer',
    'Wine,Pack,ABV,Case FOB',
    'Rioja Reserva,12/750ml,13,TBC',
    'Barolo Riserva,Jeroboam,14,310.00',
    ...lines,
  ].join('\r\n');
}

async function importList(app) {
  await app.openTab('Lists');
  await app.pressControl(/^Unlock Pro/);
  await app.pressControl('Unlock Pro for $49.99');
  await app.getControl('Import a price list').last().click();
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressControl(/^Choose a file/);
  await (
    await fileChooser
  ).setFiles({
    name: 'Autumn offer.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(createSupplierCsv()),
  });
  await app.pressControl('Preview the rows');
}

async function correctRow(app, name, label, text) {
  await app.pressControl(name);
  await app.enterText(label, text);
  await app.pressControl('Save row');
}

test("a distributor's buyer prices a 500-line list, finds the FOB for 14.99 and exports a workbook", async () => {
  const app = await openApp();
  await app.chooseOption('State', 'New York');
  await app.enterText('Wholesale margin', '30');
  await app.enterText('Retailer GP', '33');
  await app.pressControl('Start pricing');

  await importList(app);
  await correctRow(app, /Rioja Reserva/, 'Cost', '96');
  await correctRow(app, /Barolo Riserva/, 'Pack', '1x3L');
  await app.pressControl('Price 500 products');

  await app.pressControl(/Rioja Reserva/);
  await app.pressControl('Hit a target price');
  await app.enterText('Target shelf price', '14.99');
  // 14.99 × 0.67 × 12 × 0.7, less $0.71 of New York excise.
  expect(await app.readScreenText()).toMatch(/You can pay\s+\$83\.65/i);
  await app.pressControl('Back');

  await app.pressControl('Export or share');
  const bytes = await app.downloadFile(() => app.pressControl(/^Excel/));
  const { Sheets, SheetNames } = readWorkbook(bytes);
  const names = SheetNames.flatMap(name => Object.values(Sheets[name])).filter(
    cell => /^(Cuvée|Rioja|Barolo)/.test(cell.v),
  );
  expect(names).toHaveLength(ROW_COUNT);
});
