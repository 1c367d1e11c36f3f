import { act, screen, waitFor } from '@testing-library/react-native';
import { strToU8 } from 'fflate';
import { MAX_FILE_BYTES } from '../../src/domain/priceList';
import { createSupplier } from '../../src/stores/createSuppliersStore';
import { UK_MARKET } from '../helpers/examples';
import {
  chooseOption,
  enterText,
  openTab,
  pressControl,
  renderApp,
  restartApp,
  selectOption,
} from '../helpers/renderApp';

const OPTIONS = { isPro: true, markets: [UK_MARKET] };
const LINES = [
  'Wine,Pack,Case price',
  'Rioja Crianza,12x75cl,60',
  'Barolo,6x75cl,POA',
];
const createFile = lines => ({
  name: 'Spring offer.csv',
  bytes: strToU8(lines.join('\n')),
});

async function openImport(options) {
  const services = await renderApp({ ...OPTIONS, ...options });
  await openTab('Lists');
  await pressControl('Import a price list');
  return services;
}

async function pickFile(files, lines) {
  files.queuePickedFile(createFile(lines));
  await pressControl(/^Choose a file/);
  await screen.findByText('Check the columns');
}

async function openMapping(lines = LINES, options) {
  const services = await openImport(options);
  await pickFile(services.files, lines);
  return services;
}

async function openPreview() {
  await pressControl('Preview the rows');
  await screen.findByText('Check the rows');
}

async function priceProducts() {
  await openPreview();
  await pressControl(/^Price \d+ product/);
}

describe('sources', () => {
  test('prices a file and saves it under its name', async () => {
    const services = await openMapping();
    await priceProducts();
    expect(screen.getByText('£11.81')).toBeOnTheScreen();

    await restartApp(services);
    await openTab('Lists');
    expect(screen.getByText('Spring offer')).toBeOnTheScreen();
  });

  test('reads a file that is dropped on the window, and deletes the copy', async () => {
    const { fileDrops, files } = await renderApp(OPTIONS);
    await act(async () => fileDrops.dropFile(files.addFile(createFile(LINES))));
    expect(await screen.findByText('Check the columns')).toBeOnTheScreen();
    expect(files.listUris()).toEqual([]);
  });

  test('prices pasted text', async () => {
    await openImport();
    enterText('Price list text', 'Rioja Crianza 12x75cl £60.00');
    await pressControl('Read this text');
    await screen.findByText('Check the columns');
    await priceProducts();
    expect(screen.getByText('£11.81')).toBeOnTheScreen();
  });

  test('reads a photo and deletes it', async () => {
    const { files, textReader } = await openImport();
    files.queuePickedPhoto();
    textReader.setLines(['Rioja Crianza 12x75cl £60.00']);
    await pressControl(/^Take a photo/);
    expect(await screen.findByText('Rioja Crianza 12x75cl')).toBeOnTheScreen();
    expect(files.listUris()).toEqual([]);
  });

  test('says so when a photo has no text', async () => {
    const { files } = await openImport();
    files.queuePickedPhoto();
    await pressControl(/^Choose a photo/);
    expect(await screen.findByText(/No text was found/)).toBeOnTheScreen();
  });

  test('refuses an oversized file without reading it', async () => {
    const { files } = await openImport();
    const readBytes = jest.spyOn(files, 'readBytes');
    files.queuePickedFile({
      name: 'large.csv',
      bytes: new Uint8Array(MAX_FILE_BYTES + 1),
    });
    await pressControl(/^Choose a file/);
    expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('ignores a result that arrives after Cancel', async () => {
    const { files, textReader } = await openImport();
    let resolveLines;
    textReader.readLines = () =>
      new Promise(resolve => {
        resolveLines = resolve;
      });
    files.queuePickedPhoto();
    await pressControl(/^Choose a photo/);
    await waitFor(() => expect(resolveLines).toBeDefined());
    await pressControl('Cancel');
    await act(async () =>
      resolveLines([{ text: 'Rioja 9.00', x: 0, y: 0, width: 1, height: 0.1 }]),
    );
    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  });
});

describe('mapping', () => {
  test('applies a change from per case to per bottle', async () => {
    await openMapping(['Wine,Pack,Case price', 'Rioja,12x75cl,5']);
    await selectOption('Per bottle');
    await priceProducts();
    expect(screen.getByText('£11.81')).toBeOnTheScreen();
  });

  test('asks how to read 1,250 before the preview', async () => {
    await openMapping(['Wine;Price', 'Pomerol;1,250']);
    expect(
      screen.getByRole('button', { name: 'Preview the rows' }),
    ).toBeDisabled();
    await chooseOption('How to read 1,250', 'As 1250 (thousands)');
    await openPreview();
    expect(screen.getByText('£1,250.00')).toBeOnTheScreen();
  });

  test('takes the currency that the list states', async () => {
    await openMapping(['Wine,Price', 'Rioja,€5.00']);
    expect(
      screen.getByRole('button', { name: 'Currency: EUR' }),
    ).toBeOnTheScreen();
  });

  test("remembers a supplier's columns for the next list", async () => {
    const lines = ['Wine,Cost,Band B', 'Rioja,66,60'];
    const supplier = createSupplier({ name: 'Bodegas Norte', currency: 'GBP' });
    const { files } = await openMapping(lines, {
      seed: stores => stores.suppliers.getState().saveSupplier(supplier),
    });
    await chooseOption('Supplier', 'Bodegas Norte');
    await chooseOption('Cost column', 'Band B');
    await priceProducts();

    await pressControl('Back');
    await pressControl('Import a price list');
    await pickFile(files, lines);
    await chooseOption('Supplier', 'Bodegas Norte');
    expect(
      screen.getByRole('button', { name: 'Cost column: Band B' }),
    ).toBeOnTheScreen();
  });

  test('asks before discarding the import', async () => {
    await openMapping();
    await pressControl('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('preview', () => {
  async function correctBarolo() {
    await pressControl(/Barolo/);
    enterText('Cost', '150');
    await pressControl('Save row');
  }

  test('marks a default value', async () => {
    await openMapping(['Wine,Price', 'Rioja,5']);
    enterText('Default pack', '6x75cl');
    await openPreview();
    expect(screen.getByText('6 × 750 ml*')).toBeOnTheScreen();
  });

  test("shows an error row's number and reason", async () => {
    await openMapping();
    await openPreview();
    expect(screen.getByText('Row 3: “POA” is not a price.')).toBeOnTheScreen();
  });

  test('corrects an error row in place', async () => {
    await openMapping();
    await openPreview();
    await correctBarolo();
    expect(
      screen.getByRole('button', { name: 'Price 2 products' }),
    ).toBeOnTheScreen();
  });

  test('keeps a correction after a return to the mapping step', async () => {
    await openMapping();
    await openPreview();
    await correctBarolo();
    await pressControl('Back');
    await openPreview();
    expect(screen.getByText('£150.00')).toBeOnTheScreen();
  });

  test('lists the rows that it left out', async () => {
    await openMapping(['Autumn prices', ...LINES]);
    await openPreview();
    await pressControl('1 left out', 'checkbox');
    expect(screen.getByText('Autumn prices')).toBeOnTheScreen();
  });
});

test('leads to the choice of a market when there is none', async () => {
  await openImport({ markets: [] });
  expect(screen.getByText('Choose a market first')).toBeOnTheScreen();
});
