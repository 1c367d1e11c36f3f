import { act, fireEvent, screen } from '@testing-library/react-native';
import { createWineRows, readCsv } from '../helpers/documents';
import { UK_EXAMPLE } from '../helpers/examples';
import { addPriceList } from '../helpers/priceLists';
import { openTab, pressControl, renderApp } from '../helpers/renderApp';
import { readSheetRows, readWorkbook } from '../helpers/workbooks';

const UK_PRICES = ['94.45', '7.87', '11.81'];

describe('a comparison', () => {
  async function exportComparison(formatName) {
    const services = await renderApp({ ...UK_EXAMPLE, isPro: true });
    await openTab('Markets');
    await pressControl('Compare markets');
    await pressControl('Export comparison');
    await pressControl(formatName);
    return services.share;
  }

  test('is shared as text', async () => {
    const { sharedTexts } = await exportComparison(/^Text/);
    expect(sharedTexts[0]).toContain(
      'Case £94.45 · Bottle £7.87 · Shelf £11.81',
    );
  });

  test('is shared as CSV', async () => {
    const { sharedFiles } = await exportComparison(/^CSV/);
    expect(readCsv(sharedFiles[0].bytes)[1].slice(1, 5)).toEqual([
      'GBP',
      ...UK_PRICES,
    ]);
  });

  test('is shared as a workbook', async () => {
    const { sharedFiles } = await exportComparison(/^Excel/);
    expect(readWorkbook(sharedFiles[0].bytes).SheetNames).toEqual([
      'Markets',
      '1 United Kingdom',
    ]);
  });
});

describe('a priced list', () => {
  async function openListExports(rows) {
    const seed = stores => addPriceList(stores, { rows });
    const services = await renderApp({ ...UK_EXAMPLE, isPro: true, seed });
    await openTab('Lists');
    await pressControl(/^Spring offer/);
    await pressControl('Export or share');
    return services.share;
  }

  async function exportList(actionName) {
    const share = await openListExports();
    await pressControl(actionName);
    return share;
  }

  test('is shared as a workbook', async () => {
    const share = await exportList(/^Excel/);
    const [, row] = readSheetRows(
      readWorkbook(share.sharedFiles[0].bytes).Sheets.Prices,
    );
    expect(row).toEqual(expect.arrayContaining(UK_PRICES.map(Number)));
  });

  test('is shared as CSV', async () => {
    const { sharedFiles } = await exportList(/^CSV/);
    expect(readCsv(sharedFiles[0].bytes)[1]).toEqual(
      expect.arrayContaining(UK_PRICES),
    );
  });

  test('starts a customer sheet with all its products', async () => {
    await exportList(/^Customer sheet/);
    expect(
      screen.getByText('3 of 3 selected', { exact: false }),
    ).toBeOnTheScreen();
  });

  test('shares nothing when a long export is cancelled', async () => {
    const share = await openListExports(createWineRows(5000));
    // pressControl would wait for the whole export.
    fireEvent.press(screen.getByRole('button', { name: /^Excel/ }));
    fireEvent.press(await screen.findByText('Cancel', {}, { timeout: 30_000 }));
    await act(() => new Promise(resolve => setTimeout(resolve)));
    expect(screen.queryByText('Preparing your file')).toBeNull();
    expect(share.sharedFiles).toEqual([]);
  });
});
