import { UK_MARKET } from '../helpers/examples';
import { setUpBrowser } from './support/setUpBrowser';

const openApp = setUpBrowser();

const PRINTED_ROWS = [
  ['Wine', 'Pack', 'ABV', 'Case price'],
  ['Rioja Crianza 2021', '12x75cl', '12.5%', '60.00'],
  ['Chablis Vieilles Vignes 2023', '6x75cl', '13%', '84.50'],
  ['Barolo Riserva 2017', '3x150cl', '14.5%', '210.00'],
  ['Speyside Single Malt Whisky', '6x70cl', '43%', '138.00'],
];
const OCR_TIMEOUT_MS = 90_000;

/** Returns a JPEG of the list on tinted paper, slightly rotated. */
async function photographList(context) {
  const page = await context.newPage();
  const rows = PRINTED_ROWS.map(
    cells => `<tr>${cells.map(cell => `<td>${cell}`).join('')}`,
  );
  await page.setViewportSize({ width: 1400, height: 700 });
  await page.setContent(`<body style="background: #e9e4d8; font: 32px sans-serif; padding: 50px">
    <div style="rotate: 0.8deg">
      <h3>Spring offer</h3>
      <table style="width: 100%; font: inherit; border-spacing: 0 22px">${rows.join('')}</table>
    </div>`);
  const buffer = await page.screenshot({ type: 'jpeg', quality: 70 });
  await page.close();
  return { name: 'list.jpg', mimeType: 'image/jpeg', buffer };
}

test('a photo of a printed list imports, with no request to another host', async () => {
  const app = await openApp({ isPro: true, markets: [UK_MARKET] });
  const { page } = app;
  const photo = await photographList(page.context());
  const requestUrls = [];
  page.context().on('request', request => requestUrls.push(request.url()));

  await app.openTab('Lists');
  await app.pressControl('Import a price list');
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressControl(/^Choose a photo/);
  await (await fileChooser).setFiles(photo);
  await app.getControl('Preview the rows').click({ timeout: OCR_TIMEOUT_MS });
  await app.pressControl('Price 4 products');

  expect(
    await app
      .getControl(/^Rioja Crianza 2021/)
      .last()
      .innerText(),
  ).toContain('£11.81');
  expect(
    requestUrls.filter(
      url => !/^(blob:|data:|http:\/\/(localhost|127\.0\.0\.1))/.test(url),
    ),
  ).toEqual([]);
});
