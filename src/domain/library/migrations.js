/**
 * MIGRATIONS[n] converts values of schema version n + 1 to version n + 2. Each
 * element maps a collection or document name to a pure function; a name that
 * it omits is unchanged in that version. Append only.
 */
export const MIGRATIONS = [];

export function getSchemaVersion(migrations = MIGRATIONS) {
  return migrations.length + 1;
}

/** Converts `value`, written at `version`, to the current schema version. */
export function migrateValue(
  { name, value, version },
  migrations = MIGRATIONS,
) {
  return migrations
    .slice(version - 1)
    .reduce(
      (migratedValue, migration) =>
        migration[name] ? migration[name](migratedValue) : migratedValue,
      value,
    );
}
