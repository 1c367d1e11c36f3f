const HISTORY_PARTITION_COUNT = 16;
const HASH_MODULUS = 2 ** 43 - 57;
const HASH_MULTIPLIER = 1021;
const NAME_PATTERN = /^([a-z]+\d*)\.([a-z0-9]+)\.([\w-]+)\.json$/;

/** A polynomial hash whose intermediate values are all safe integers. */
function hashText(text) {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * HASH_MULTIPLIER + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash;
}

/** History is spread over partitions, so that a save uploads only one. */
export function getPartition(collectionName, id) {
  return collectionName === 'history'
    ? `history${hashText(id) % HISTORY_PARTITION_COUNT}`
    : 'library';
}

/** Identifies a set of `{ collectionName, id, stamp }`, in any order. */
export function computeDigest(entries) {
  const lines = entries.map(
    ({ collectionName, id, stamp }) =>
      `${collectionName} ${id} ${stamp.time} ${stamp.writerId}`,
  );
  return hashText(lines.sort().join('\n')).toString(36);
}

export function formatSnapshotName({ partition, digest, deviceId }) {
  return `${partition}.${digest}.${deviceId}.json`;
}

export function isSnapshotName(name) {
  return NAME_PATTERN.test(name);
}

export function parseSnapshotName(name) {
  const [, partition, digest, deviceId] = NAME_PATTERN.exec(name);
  return { partition, digest, deviceId };
}
