import * as v from 'valibot';
import {
  createFaultyStorage,
  failEveryWrite,
  failWritesWhere,
} from '../../test/library/createFaultyStorage';
import { createRecordStorage } from './createRecordStorage';

const NoteSchema = v.object({ id: v.string(), text: v.string() });
const NOTE = { id: 'a', text: 'first' };
const NOTE_KEY = 'collection/notes/record/a';

function openStorage(storage = createFaultyStorage(), options = {}) {
  const records = createRecordStorage({ storage, ...options });
  return {
    storage,
    records,
    notes: records.openCollection({ name: 'notes', schema: NoteSchema }),
    draft: records.openDocument({ name: 'draft', schema: NoteSchema }),
  };
}

const openTexts = (texts, options) =>
  openStorage(createFaultyStorage(new Map(texts)), options);

const listQuarantinedTexts = records =>
  records.listQuarantinedRecords().map(({ text }) => text);

describe('persistence', () => {
  test('a document persists across a restart', () => {
    const { storage, draft } = openStorage();
    draft.writeValue(NOTE);
    expect(openTexts(storage.texts).draft.readValue()).toEqual(NOTE);
  });

  test('a record persists across a restart', () => {
    const { storage, notes } = openStorage();
    notes.saveRecord(NOTE);
    expect(openTexts(storage.texts).notes.listRecords()).toEqual([NOTE]);
  });

  test('a deleted record is not listed', () => {
    const { notes } = openStorage();
    notes.saveRecord(NOTE);
    notes.deleteRecord('a');
    expect(notes.listIds()).toEqual([]);
  });

  test('saving a deleted record restores it', () => {
    const { notes } = openStorage();
    notes.saveRecord(NOTE);
    notes.deleteRecord('a');
    notes.saveRecord(NOTE);
    expect(notes.listRecords()).toEqual([NOTE]);
  });

  test('a record that fails its schema is refused', () => {
    const { notes } = openStorage();
    expect(() => notes.saveRecord({ id: 'a', text: 1 })).toThrow(v.ValiError);
  });

  test('listing ids reads no record', () => {
    const { storage, notes } = openStorage();
    notes.saveRecord(NOTE);
    storage.readKeys.length = 0;
    expect(notes.listIds()).toEqual(['a']);
    expect(storage.readKeys).toEqual([]);
  });

  test('a save writes only its own key', () => {
    const { storage, notes } = openStorage();
    notes.saveRecord({ id: 'b', text: 'other' });
    storage.writtenKeys.length = 0;
    notes.saveRecord(NOTE);
    expect(storage.writtenKeys).toEqual([NOTE_KEY]);
  });

  test('subscribeToChanges reports merged entries and not local saves', () => {
    const { notes } = openStorage();
    const listener = jest.fn();
    notes.subscribeToChanges(listener);
    notes.saveRecord(NOTE);
    notes.mergeEntries([notes.createEntry('b', { id: 'b', text: 'remote' })]);
    expect(listener.mock.calls).toEqual([[['b']]]);
  });
});

describe('schema versions', () => {
  const appendText = suffix => note => ({ ...note, text: note.text + suffix });
  const migrations = [
    { notes: appendText(' v2') },
    { draft: appendText(' unrelated') },
    { notes: appendText(' v4') },
  ];

  test('an old record passes through each later migration in order', () => {
    const { storage, notes } = openStorage();
    notes.saveRecord(NOTE);
    const upgraded = openTexts(storage.texts, { migrations });
    expect(upgraded.notes.readRecord('a').text).toBe('first v2 v4');
  });

  test('a current record is not migrated', () => {
    const { notes } = openStorage(undefined, { migrations });
    notes.saveRecord(NOTE);
    expect(notes.readRecord('a')).toEqual(NOTE);
  });

  test('a newer record is readable again after the next upgrade', () => {
    const newer = openStorage(undefined, { migrations });
    newer.notes.saveRecord(NOTE);
    const older = openTexts(newer.storage.texts);
    expect(older.notes.listRecords()).toEqual([]);
    const upgraded = openTexts(older.storage.texts, { migrations });
    expect(upgraded.notes.listRecords()).toEqual([NOTE]);
  });
});

describe.each([
  ['truncated', '{"version":1,"value":{"id":"a","te'],
  ['invalid', '{"version":1,"value":{"id":"a","text":7}}'],
  ['newer', '{"version":2,"value":{"id":"a","text":"future"}}'],
])('a %s value', (_, text) => {
  test('is reported and leaves the other records readable', () => {
    const { records, notes } = openTexts([[NOTE_KEY, text]]);
    notes.saveRecord({ id: 'b', text: 'intact' });
    expect(notes.listRecords()).toEqual([{ id: 'b', text: 'intact' }]);
    expect(records.getFaults().unreadableCount).toBe(1);
  });

  test('is kept when a record replaces it', () => {
    const { records, notes } = openTexts([[NOTE_KEY, text]]);
    notes.saveRecord(NOTE);
    expect(listQuarantinedTexts(records)).toEqual([text]);
  });

  test('is kept when a document replaces it without a read', () => {
    const { records, draft } = openTexts([['document/draft', text]]);
    draft.writeValue(NOTE);
    expect(listQuarantinedTexts(records)).toEqual([text]);
  });

  test('is not reported again after a restart', () => {
    const { storage, notes } = openTexts([[NOTE_KEY, text]]);
    notes.listRecords();
    const restarted = openTexts(storage.texts);
    restarted.notes.listRecords();
    expect(restarted.records.getFaults().unreadableCount).toBe(0);
  });

  test('is not replaced while its copy cannot be written', () => {
    const { storage, notes } = openTexts([[NOTE_KEY, text]]);
    storage.shouldFail = (operation, key) =>
      operation === 'write' && key.startsWith('quarantine/');
    expect(notes.saveRecord(NOTE)).toBe(false);
    expect(storage.texts.get(NOTE_KEY)).toBe(text);
  });
});

describe('storage failures', () => {
  test('a failed write is reported and its value stays readable', () => {
    const { storage, records, notes } = openStorage();
    storage.shouldFail = failEveryWrite;
    expect(notes.saveRecord(NOTE)).toBe(false);
    expect(notes.listRecords()).toEqual([NOTE]);
    expect(records.getFaults().unsavedCount).toBe(1);
  });

  test('a value that could not be read is kept when it is replaced', () => {
    const { storage, records, draft } = openTexts([['document/draft', 'old']]);
    storage.shouldFail = operation => operation === 'read';
    expect(draft.readValue()).toBeUndefined();
    storage.shouldFail = () => false;
    draft.writeValue(NOTE);
    expect(listQuarantinedTexts(records)).toEqual(['old']);
  });

  test('a failed listing is reported', () => {
    const { storage, records, notes } = openStorage();
    storage.shouldFail = operation => operation === 'list';
    expect(notes.listIds()).toEqual([]);
    expect(records.getFaults().unreadableCount).toBe(1);
  });

  function runEdits({ notes, draft }) {
    notes.saveRecord(NOTE);
    notes.saveRecord({ id: 'b', text: 'deleted' });
    notes.deleteRecord('a');
    notes.deleteRecord('b');
    notes.saveRecord({ id: 'a', text: 'restored' });
    draft.writeValue(NOTE);
  }
  const reference = openStorage();
  runEdits(reference);

  test.each([...reference.storage.writtenKeys.keys()])(
    'a retry recovers from the failure of write %i',
    failingIndex => {
      const opened = openStorage();
      opened.storage.shouldFail = failWritesWhere(
        writeIndex => writeIndex === failingIndex,
      );
      runEdits(opened);

      expect(opened.records.retryWrites()).toBe(true);
      const { notes, draft } = openTexts(opened.storage.texts);
      expect(notes.listRecords()).toEqual([{ id: 'a', text: 'restored' }]);
      expect(notes.listIds()).toEqual(['a']);
      expect(draft.readValue()).toEqual(NOTE);
    },
  );
});
