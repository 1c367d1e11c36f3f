import { nanoid } from 'nanoid/non-secure';

import { MIGRATIONS } from '../domain/library/migrations';
import { createStamp } from '../domain/library/stamps';
import { createCollection } from './createCollection';
import { createDocument } from './createDocument';
import { createGuardedStorage } from './createGuardedStorage';
import { createJournal } from './createJournal';
import { createVersionedStorage } from './createVersionedStorage';

const WRITER_ID_LENGTH = 8;

function createEvents() {
  const listeners = new Set();
  return {
    emitEvent: event => listeners.forEach(listener => listener(event)),
    subscribeToEvents(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Returns versioned documents and collections over the `storage` service. */
export function createRecordStorage({
  storage,
  clock = { getNow: () => new Date() },
  migrations = MIGRATIONS,
}) {
  const guardedStorage = createGuardedStorage(storage);
  const versionedStorage = createVersionedStorage({
    guardedStorage,
    migrations,
  });
  const events = createEvents();
  // Not stored, because a device backup would copy it to a second device.
  const writerId = nanoid(WRITER_ID_LENGTH);

  function openDocument({ name, schema }) {
    return createDocument({ versionedStorage, name, schema });
  }

  function createNextStamp(previousStamp) {
    const wallTime = clock.getNow().getTime();
    return createStamp({ previousStamp, wallTime, writerId });
  }

  function openCollection({ name, schema }) {
    return createCollection({
      guardedStorage,
      versionedStorage,
      createNextStamp,
      events,
      name,
      schema,
    });
  }

  return {
    openDocument,
    openCollection,
    journal: createJournal(guardedStorage),
    /** `listener({ name, ids, isLocalEdit })` follows each collection write. */
    subscribeToWrites: events.subscribeToEvents,
    getFaults: guardedStorage.getFaults,
    subscribeToFaults: guardedStorage.subscribeToFaults,
    retryWrites: guardedStorage.retryWrites,
    listQuarantinedRecords: guardedStorage.listQuarantinedRecords,
  };
}
