import fs from 'fs';
import { NEW_YORK_EXAMPLE } from '../helpers/examples';
import { readPrices, readWorkbook } from '../helpers/workbooks';
import { setUpBrowser } from './support/setUpBrowser';

const openApp = setUpBrowser();

test('downloads a workbook with the prices on the screen', async () => {
  const app = await openApp({ ...NEW_YORK_EXAMPLE, isPro: true });
  await app.pressControl('Share or print');
  const downloadPromise = app.page.waitForEvent('download');
  await app.pressControl(/^Excel/);
  const download = await downloadPromise;

  const workbook = readWorkbook(fs.readFileSync(await download.path()));
  expect(readPrices(workbook.Sheets.Build).slice(0, 3)).toEqual([
    200.23, 16.69, 24.9,
  ]);
});
