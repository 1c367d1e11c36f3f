import { createDevice } from '../../../test/library/createDevice';
import { failWritesWhere } from '../../../test/library/createFaultyStorage';
import {
  createHistoryRecord,
  createMarketRecord,
  createSupplierRecord,
} from '../../../test/library/records';
import {
  encodeLibraryFile,
  MAX_LIBRARY_BYTES,
} from '../../domain/library/libraryFile';

const source = createDevice();
source.markets.saveRecord(createMarketRecord('london', 'London'));
source.suppliers.saveRecord(createSupplierRecord('a', 'Bodegas Peñalba 🍷'));
source.history.saveRecord(createHistoryRecord('rioja'));
source.stores.settings.getState().updateSettings({ theme: 'claret' });

const exportedBytes = encodeLibraryFile({
  library: source.readLibrary(),
  exportedAt: '2027-01-10T09:00:00.000Z',
});
const exportedFile = JSON.parse(Buffer.from(exportedBytes));
const emptyLibrary = createDevice().readLibrary();

const encodeWith = fields =>
  Buffer.from(JSON.stringify({ ...exportedFile, ...fields }));

async function importBytes(device, bytes) {
  const preview = await device.previewImport(bytes);
  return device.stores.library.getState().applyImport(preview);
}

test.each([
  ['as exported', exportedBytes],
  [
    'saved by an editor with a BOM and indentation',
    Buffer.from(`\uFEFF${JSON.stringify(exportedFile, null, 2)}\r\n`),
  ],
])('a file %s restores the library on an empty device', async (_, bytes) => {
  const device = createDevice();
  await importBytes(device, bytes);
  expect(device.restart().readLibrary()).toEqual(source.readLibrary());
});

test('an export holds every record', async () => {
  const { bytes } = await source.stores.library.getState().createLibraryFile();
  expect(JSON.parse(Buffer.from(bytes))).toEqual(exportedFile);
});

test('an export holds neither the sync switch nor Pro', async () => {
  const { bytes } = await source.stores.library.getState().createLibraryFile();
  expect(Buffer.from(bytes).toString()).not.toMatch(/syncOn|isPro|proUnlocked/);
});

test('a second import has no changes', async () => {
  const device = createDevice();
  await importBytes(device, exportedBytes);
  expect((await device.previewImport(exportedBytes)).changes).toEqual([]);
});

test('a preview tells added records from changed ones and saves nothing', async () => {
  const device = createDevice();
  device.suppliers.saveRecord(createSupplierRecord('a', 'Old name'));
  const libraryBefore = device.readLibrary();

  const { sections } = await device.previewImport(exportedBytes);

  expect(sections.slice(0, 2)).toMatchObject([
    { name: 'markets', added: [{ id: 'london' }], changed: [] },
    { name: 'suppliers', added: [], changed: [{ id: 'a' }] },
  ]);
  expect(device.readLibrary()).toEqual(libraryBefore);
});

test('an import keeps records that the file lacks', async () => {
  const device = createDevice();
  device.suppliers.saveRecord(createSupplierRecord('b'));
  await importBytes(device, exportedBytes);
  expect(device.suppliers.listIds().sort()).toEqual(['a', 'b']);
});

test('an import restores a record that was deleted', async () => {
  const device = source.restart();
  device.markets.deleteRecord('london');
  await importBytes(device, exportedBytes);
  expect(device.markets.listIds()).toEqual(['london']);
});

test('a newer schema imports without its markets', async () => {
  const device = createDevice();
  const bytes = encodeWith({ version: 999 });
  expect(await device.previewImport(bytes)).toMatchObject({
    isNewerSchema: true,
    skippedCount: 1,
  });
  await importBytes(device, bytes);
  expect(device.readLibrary()).toEqual({
    ...source.readLibrary(),
    markets: [],
  });
});

test.each([
  ['a truncated file', exportedBytes.slice(0, -20), 'truncated'],
  ['an empty file', new Uint8Array(), 'foreign'],
  ['a binary file', new Uint8Array([0x50, 0x4b, 3, 4, 0xff]), 'foreign'],
  ['other JSON', Buffer.from('{"name":"package"}'), 'foreign'],
  ['JSON null', Buffer.from('null'), 'foreign'],
  ['a missing section', encodeWith({ history: undefined }), 'invalidSection'],
  ['an invalid record', encodeWith({ markets: [{}] }), 'invalidSection'],
  [
    'a duplicate id',
    encodeWith({ suppliers: ['a', 'a'].map(id => createSupplierRecord(id)) }),
    'invalidSection',
  ],
  [
    'a sync switch among the settings',
    encodeWith({ settings: [{ id: 'syncOn', value: true }] }),
    'invalidSection',
  ],
])('%s is refused and changes nothing', async (_, bytes, reason) => {
  const device = createDevice();
  expect(await device.previewImport(bytes)).toMatchObject({
    ok: false,
    reason,
  });
  expect(device.readLibrary()).toEqual(emptyLibrary);
});

test('an oversized file is refused without being read', async () => {
  const device = createDevice();
  const readBytes = jest.spyOn(device.files, 'readBytes');
  const preview = await device.stores.library
    .getState()
    .previewImport({ uri: 'file:///large.json', size: MAX_LIBRARY_BYTES + 1 });
  expect(preview).toEqual({ ok: false, reason: 'tooLarge' });
  expect(readBytes).not.toHaveBeenCalled();
});

test('a file that cannot be read is reported', async () => {
  const device = createDevice();
  jest.spyOn(device.files, 'readBytes').mockRejectedValue(new Error('EACCES'));
  expect((await device.previewImport(exportedBytes)).reason).toBe('unreadable');
});

test('an import whose first write fails applies nothing', async () => {
  const device = createDevice();
  device.storage.shouldFail = failWritesWhere(index => index === 0);
  expect(await importBytes(device, exportedBytes)).toBe(false);
  device.records.retryWrites();
  expect(device.restart().readLibrary()).toEqual(emptyLibrary);
});

test.each([1, 2, 3, 4, 5])(
  'an import interrupted after %i writes is complete after a restart',
  async writeCount => {
    const device = createDevice();
    device.storage.shouldFail = failWritesWhere(index => index >= writeCount);
    await importBytes(device, exportedBytes);
    expect(device.restart().readLibrary()).toEqual(source.readLibrary());
  },
);

test('completing an import does not undo a later edit', async () => {
  const device = createDevice();
  device.storage.shouldFail = failWritesWhere(index => index === 1);
  await importBytes(device, exportedBytes);
  device.suppliers.deleteRecord('a');
  expect(device.restart().suppliers.listIds()).toEqual([]);
});
