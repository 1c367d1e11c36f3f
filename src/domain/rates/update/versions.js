const parseVersion = version => version.split('.').map(Number);

/** Returns a number above 0 when `left` is newer, 0 when equal, else below 0. */
export function compareVersions(left, right) {
  const leftParts = parseVersion(left);
  const rightParts = parseVersion(right);
  const differences = Array.from(
    { length: Math.max(leftParts.length, rightParts.length) },
    (_, index) => (leftParts[index] ?? 0) - (rightParts[index] ?? 0),
  );
  return differences.find(difference => difference !== 0) ?? 0;
}

/** Returns the YYYY.MM.DD.serial version that follows `version` on `date`. */
export function createNextVersion(version, date) {
  const datePrefix = `${date.replaceAll('-', '.')}.`;
  const serial = version.startsWith(datePrefix)
    ? parseVersion(version).at(-1) + 1
    : 1;
  const nextVersion = datePrefix + serial;
  if (compareVersions(nextVersion, version) <= 0) {
    throw new Error(`date ${date} is earlier than version ${version}.`);
  }
  return nextVersion;
}
