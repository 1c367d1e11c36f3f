import { nanoid } from 'nanoid/non-secure';
import * as v from 'valibot';

import { MIGRATIONS } from '../domain/library/migrations';
import { createStamp } from '../domain/library/stamps';
import { createCollection } from './createCollection';
import { createDocument } from './createDocument';
import { createGuardedStorage } from './createGuardedStorage';
import { createVersionedStorage } from './createVersionedStorage';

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

  function openDocument({ name, schema }) {
    return createDocument({ versionedStorage, name, schema });
  }

  const deviceIdDocument = openDocument({
    name: 'deviceId',
    schema: v.string(),
  });
  let deviceId = deviceIdDocument.readValue();

  function getDeviceId() {
    if (deviceId === undefined) {
      deviceId = nanoid();
      deviceIdDocument.writeValue(deviceId);
    }
    return deviceId;
  }

  function createNextStamp(previousStamp) {
    const wallTime = clock.getNow().getTime();
    return createStamp({ previousStamp, wallTime, deviceId: getDeviceId() });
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
    getDeviceId,
    /** `listener({ name, ids, isLocalEdit })` follows each collection write. */
    subscribeToWrites: events.subscribeToEvents,
    getFaults: guardedStorage.getFaults,
    subscribeToFaults: guardedStorage.subscribeToFaults,
    retryWrites: guardedStorage.retryWrites,
    listQuarantinedRecords: guardedStorage.listQuarantinedRecords,
  };
}
