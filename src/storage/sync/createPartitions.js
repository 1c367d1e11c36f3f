import * as v from 'valibot';

import { SYNCED_COLLECTION_NAMES } from '../../domain/library/schemas';
import {
  computeDigest,
  getPartition,
} from '../../domain/library/snapshotNames';
import { mapInBatches } from '../mapInBatches';

/** Returns the synced collections, divided into the units of upload. */
export function createPartitions({ records, libraryStorage }) {
  // A digest needs only stamps, so these skip the cost of validation.
  const unvalidatedCollections = Object.fromEntries(
    SYNCED_COLLECTION_NAMES.map(name => [
      name,
      records.openCollection({ name, schema: v.unknown() }),
    ]),
  );
  // Maps each partition to { references, digest }; a write clears the digest.
  const partitions = new Map();
  let isIndexed = false;

  function addReference(collectionName, id) {
    const partition = getPartition(collectionName, id);
    const references = partitions.get(partition)?.references ?? new Map();
    references.set(`${collectionName}/${id}`, { collectionName, id });
    partitions.set(partition, { references, digest: undefined });
  }

  async function indexCollections() {
    for (const name of SYNCED_COLLECTION_NAMES) {
      await mapInBatches(unvalidatedCollections[name].listEntryIds(), ids =>
        ids.map(id => addReference(name, id)),
      );
    }
    isIndexed = true;
  }

  function readEntries(partition, collections) {
    const { references } = partitions.get(partition);
    return mapInBatches([...references.values()], batch =>
      batch.flatMap(({ collectionName, id }) => {
        const entry = collections[collectionName].readEntry(id);
        return entry?.stamp ? [{ collectionName, ...entry }] : [];
      }),
    );
  }

  async function readPartition(partition, collections) {
    // A write during the read replaces `state`, which discards this digest.
    const state = partitions.get(partition);
    const entries = await readEntries(partition, collections);
    state.digest = computeDigest(entries);
    return { entries, digest: state.digest };
  }

  records.subscribeToWrites(({ name, ids }) => {
    if (SYNCED_COLLECTION_NAMES.includes(name)) {
      ids.forEach(id => addReference(name, id));
    }
  });

  return {
    /** Returns a Map from each partition that has entries to its digest. */
    async getDigests() {
      if (!isIndexed) {
        await indexCollections();
      }
      const digests = new Map();
      for (const [partition, state] of [...partitions]) {
        const { digest } = state.digest
          ? state
          : await readPartition(partition, unvalidatedCollections);
        digests.set(partition, digest);
      }
      return digests;
    },

    /** Returns `{ entries, digest }` for the valid entries of `partition`. */
    readPartition: partition =>
      readPartition(partition, libraryStorage.collections),
  };
}
