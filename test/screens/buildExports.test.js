import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/createFakeServices';
import { readAllText } from '../helpers/documents';
import { NEW_YORK_EXAMPLE, UK_MARKET } from '../helpers/examples';
import { pressControl, renderApp } from '../helpers/renderApp';
import { readPrices, readWorkbook } from '../helpers/workbooks';

const PRO_EXAMPLE = { ...NEW_YORK_EXAMPLE, isPro: true };

async function chooseExport(name) {
  await pressControl('Share or print');
  await pressControl(new RegExp(`^${name}`));
}

const silenceWarnings = () => jest.spyOn(console, 'warn').mockImplementation();

afterEach(() => jest.restoreAllMocks());

describe('printing', () => {
  test.each([
    ['the prices', /\$200\.23.*\$16\.69.*\$24\.90/s],
    ['the inputs', /€8\.40.*€3\.00.*5% \+ 2%.*1\.1700/s],
    ['the steps', /€103\.80.*Federal excise.*Wholesale margin/s],
    ['the sources and dates', /Rates and sources.*Checked 10 Jan 2027/s],
    ['the badges', /Processing fee <span class="badge">Unverified/],
  ])('shows %s without Pro', async (_, pattern) => {
    const { printer } = await renderApp(NEW_YORK_EXAMPLE);
    await chooseExport('Print');
    expect(printer.printedJobs[0].html).toMatch(pattern);
  });

  test.each([
    ['US', '612pt 792pt'],
    ['GB', '595pt 842pt'],
  ])('uses the paper of a device in %s', async (country, size) => {
    const locale = {
      ...createFakeServices().locale,
      getCountry: () => country,
    };
    const { printer } = await renderApp({
      ...NEW_YORK_EXAMPLE,
      services: { locale },
    });
    await chooseExport('Print');
    expect(printer.printedJobs[0].html).toContain(`size: ${size}`);
  });

  test('removes the temporary file', async () => {
    const { files } = await renderApp(NEW_YORK_EXAMPLE);
    await chooseExport('Print');
    expect(files.listUris()).toEqual([]);
  });

  test('prints nothing while there is no price', async () => {
    const { printer } = await renderApp({ markets: [UK_MARKET] });
    await chooseExport('Print');
    expect(printer.printedJobs).toEqual([]);
  });

  test('reports a failure', async () => {
    silenceWarnings();
    const printer = { printPdf: () => Promise.reject(new Error('No printer')) };
    await renderApp({ ...NEW_YORK_EXAMPLE, services: { printer } });
    await chooseExport('Print');
    expect(screen.getByText(/Printing did not start/)).toBeOnTheScreen();
  });
});

describe('the PDF preview', () => {
  test('shares the PDF under the name of the product', async () => {
    const { share } = await renderApp(NEW_YORK_EXAMPLE);
    await chooseExport('PDF');
    await pressControl('Share');
    expect(share.sharedFiles[0].name).toBe(
      'Sancerre 2025 - New York - 2027-01-15.pdf',
    );
  });

  test('prints the PDF', async () => {
    const { printer } = await renderApp(NEW_YORK_EXAMPLE);
    await chooseExport('PDF');
    await pressControl('Print');
    expect(printer.printedJobs[0].html).toContain('$24.90');
  });

  test('removes its file when it closes', async () => {
    const { files } = await renderApp(NEW_YORK_EXAMPLE);
    await chooseExport('PDF');
    expect(files.listUris()).toHaveLength(1);
    await pressControl('Back');
    expect(files.listUris()).toEqual([]);
  });

  test('converts again after a failure', async () => {
    silenceWarnings();
    const { pdf } = await renderApp(NEW_YORK_EXAMPLE);
    jest.spyOn(pdf, 'createPdf').mockRejectedValueOnce(new Error('timeout'));
    await chooseExport('PDF');
    await pressControl('Try again');
    expect(screen.getByLabelText(/\.pdf$/)).toBeOnTheScreen();
  });
});

describe('the workbook', () => {
  test('has the prices on the screen', async () => {
    const { share } = await renderApp(PRO_EXAMPLE);
    await chooseExport('Excel');
    const { Sheets } = readWorkbook(share.sharedFiles[0].bytes);
    expect(readPrices(Sheets.Build).slice(0, 3)).toEqual([200.23, 16.69, 24.9]);
  });

  test('is in the language of the app', async () => {
    const { share } = await renderApp({ ...PRO_EXAMPLE, language: 'es' });
    await pressControl('Compartir o imprimir');
    await pressControl(/^Excel/);
    expect(readAllText(share.sharedFiles[0])).toContain('Tipo de cambio');
  });

  test('needs Pro', async () => {
    const { share } = await renderApp(NEW_YORK_EXAMPLE);
    await chooseExport('Excel');
    expect(
      screen.getByRole('button', { name: /^Unlock Pro/ }),
    ).toBeOnTheScreen();
    expect(share.sharedFiles).toEqual([]);
  });

  test.each(['shared', 'cancelled', 'failed'])(
    'leaves no file when the share is %s',
    async outcome => {
      silenceWarnings();
      const { files, share } = await renderApp(PRO_EXAMPLE);
      const writeFile = jest.spyOn(files, 'writeTemporaryFile');
      share.setOutcome(outcome);
      await chooseExport('Excel');
      expect(writeFile).toHaveBeenCalledTimes(1);
      expect(files.listUris()).toEqual([]);
    },
  );

  test('shows no error when the share is cancelled', async () => {
    const { share } = await renderApp(PRO_EXAMPLE);
    share.setOutcome('cancelled');
    await chooseExport('Excel');
    expect(screen.queryByText(/could not/)).toBeNull();
  });

  test('reports a failed write', async () => {
    silenceWarnings();
    const { files } = await renderApp(PRO_EXAMPLE);
    jest
      .spyOn(files, 'writeTemporaryFile')
      .mockRejectedValue(new Error('ENOSPC'));
    await chooseExport('Excel');
    expect(screen.getByText(/The file could not be saved/)).toBeOnTheScreen();
  });
});
