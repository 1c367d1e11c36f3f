import * as v from 'valibot';

import { getSchemaVersion, migrateValue } from '../domain/library/migrations';
import { StampSchema } from '../domain/library/stamps';

/**
 * Stores envelopes, `{ version, stamp, value }`, as JSON. A document has no
 * stamp and a deletion marker has no value.
 */
export function createVersionedStorage({ guardedStorage, migrations }) {
  const schemaVersion = getSchemaVersion(migrations);
  const EnvelopeSchema = v.object({
    version: v.pipe(v.number(), v.minValue(1), v.maxValue(schemaVersion)),
    stamp: v.optional(StampSchema),
    value: v.optional(v.unknown()),
  });

  function parseEnvelope(text, { name, schema }) {
    const { version, stamp, value } = v.parse(EnvelopeSchema, JSON.parse(text));
    if (!schema) {
      return { stamp };
    }
    const migratedValue = migrateValue({ name, value, version }, migrations);
    return { stamp, value: v.parse(schema, migratedValue) };
  }

  return {
    /**
     * Returns `{ stamp, value }` at the current version, or undefined if `key`
     * is absent or unreadable. Without `schema`, it returns only the stamp.
     */
    readEnvelope(key, { name, schema } = {}) {
      const text = guardedStorage.readText(key);
      if (text === undefined) {
        return undefined;
      }
      try {
        return parseEnvelope(text, { name, schema });
      } catch {
        guardedStorage.quarantineKey(key);
        return undefined;
      }
    },

    writeEnvelope(key, { stamp, value }) {
      const text = JSON.stringify({ version: schemaVersion, stamp, value });
      return guardedStorage.writeText(key, text);
    },
  };
}
