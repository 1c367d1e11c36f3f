import { nanoid } from 'nanoid/non-secure';
import * as v from 'valibot';
import {
  formatSnapshotName,
  parseSnapshotName,
} from '../../domain/library/snapshotNames';
import {
  parseEntry,
  parseSnapshot,
  serializeSnapshot,
} from '../../domain/library/snapshots';
import { mapInBatches } from '../mapInBatches';
import { createPartitions } from './createPartitions';

// In the order in which they are reported.
const ERROR_CODES = ['newerSchema', 'corrupt', 'downloading'];

/**
 * Returns the exchange of snapshots with `syncStore`.
 *
 * A snapshot is an immutable file that holds one partition and is named by its
 * digest and its device. A device deletes only its own snapshots, and only
 * when it has just read them and the cloud holds their replacement.
 */
export function createSyncEngine({ records, libraryStorage, syncStore }) {
  const partitions = createPartitions({ records, libraryStorage });
  const mergedNamesDocument = records.openDocument({
    name: 'mergedSnapshotNames',
    schema: v.array(v.string()),
  });

  const deviceIdDocument = records.openDocument({
    name: 'deviceId',
    schema: v.string(),
  });

  function getDeviceId() {
    if (deviceIdDocument.readValue() === undefined) {
      deviceIdDocument.writeValue(nanoid());
    }
    return deviceIdDocument.readValue();
  }

  function isOwnSnapshot(name) {
    return parseSnapshotName(name).deviceId === getDeviceId();
  }

  function isOutdatedOwnSnapshot(name, digests) {
    const { partition, digest } = parseSnapshotName(name);
    return isOwnSnapshot(name) && digest !== digests.get(partition);
  }

  /** Merges all of a snapshot or none of it. Returns 'merged' or an error code. */
  async function mergeSnapshot(text) {
    const snapshot = parseSnapshot(text);
    if (!snapshot.ok) {
      return snapshot.reason;
    }
    const entries = await mapInBatches(snapshot.entries, batch =>
      batch.map(entry => parseEntry(entry, snapshot.version)),
    );
    if (entries.includes(null)) {
      return 'corrupt';
    }
    await libraryStorage.mergeEntriesInBatches(entries);
    return 'merged';
  }

  /** Returns a Map from each remote name to 'known', 'merged' or an error code. */
  async function pullChanges(assertEnabled) {
    const digests = await partitions.getDigests();
    // Reading an outdated snapshot again restores any record damaged locally.
    const knownNames = (mergedNamesDocument.readValue() ?? []).filter(
      name => !isOutdatedOwnSnapshot(name, digests),
    );
    assertEnabled();
    const snapshots = await syncStore.pullSnapshots({ knownNames });
    const outcomes = new Map();
    for (const { name, text } of snapshots) {
      assertEnabled();
      if (knownNames.includes(name)) {
        outcomes.set(name, 'known');
      } else {
        outcomes.set(
          name,
          text === null ? 'downloading' : await mergeSnapshot(text),
        );
      }
    }
    return outcomes;
  }

  function listMergedNames(outcomes) {
    return [...outcomes.keys()].filter(name =>
      ['known', 'merged'].includes(outcomes.get(name)),
    );
  }

  function hasRemoteCopy(outcomes, partition, digest) {
    return listMergedNames(outcomes)
      .map(parseSnapshotName)
      .some(
        snapshot =>
          snapshot.partition === partition && snapshot.digest === digest,
      );
  }

  /** Returns the digest under which the cloud now holds each partition. */
  async function pushChanges(outcomes, assertEnabled) {
    const digests = await partitions.getDigests();
    for (const [partition, cachedDigest] of digests) {
      if (hasRemoteCopy(outcomes, partition, cachedDigest)) {
        continue;
      }
      const { entries, digest } = await partitions.readPartition(partition);
      digests.set(partition, digest);
      if (!hasRemoteCopy(outcomes, partition, digest)) {
        const deviceId = getDeviceId();
        const name = formatSnapshotName({ partition, digest, deviceId });
        assertEnabled();
        await syncStore.pushSnapshot({
          name,
          text: serializeSnapshot(entries),
        });
        outcomes.set(name, 'known');
      }
    }
    return digests;
  }

  async function deleteReplacedSnapshots(outcomes, digests, assertEnabled) {
    for (const [name, outcome] of [...outcomes]) {
      const isReplaced =
        (outcome === 'merged' && isOutdatedOwnSnapshot(name, digests)) ||
        (outcome === 'corrupt' && isOwnSnapshot(name));
      if (isReplaced) {
        assertEnabled();
        await syncStore.deleteSnapshot(name);
        outcomes.delete(name);
      }
    }
  }

  function saveMergedNames(outcomes) {
    // An entry that is only in memory must be pulled again after a restart.
    if (records.getFaults().unsavedCount === 0) {
      mergedNamesDocument.writeValue(listMergedNames(outcomes));
    }
  }

  return {
    /**
     * Pulls, merges and pushes. Resolves to `{ errorCode }`, which is null or
     * says why a snapshot was left out. Rejects when `syncStore` does, or
     * before the next request once `isEnabled()` is false.
     */
    async synchronize({ isEnabled = () => true } = {}) {
      function assertEnabled() {
        if (!isEnabled()) {
          throw new Error('Sync was disabled while it was running.');
        }
      }
      const outcomes = await pullChanges(assertEnabled);
      try {
        const digests = await pushChanges(outcomes, assertEnabled);
        await deleteReplacedSnapshots(outcomes, digests, assertEnabled);
      } finally {
        saveMergedNames(outcomes);
      }
      const results = [...outcomes.values()];
      return {
        errorCode: ERROR_CODES.find(name => results.includes(name)) ?? null,
      };
    },

    /** Makes the next run read every remote snapshot again. */
    resetMergedSnapshots: () => mergedNamesDocument.writeValue([]),
  };
}
