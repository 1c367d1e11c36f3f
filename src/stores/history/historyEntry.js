import { nanoid } from 'nanoid/non-secure';

const ID_SUFFIX_LENGTH = 8;

/** Returns an id that sorts by `time`, in milliseconds since the epoch. */
export function createEntryId(time) {
  const timeDigits = new Date(time).toISOString().replace(/\D/g, '');
  return `${timeDigits}-${nanoid(ID_SUFFIX_LENGTH)}`;
}

/** Returns the figures that an entry keeps of a successful pricing `result`. */
export function getEntryResults(result) {
  return {
    case: result.casePrice,
    bottle: result.bottlePrice,
    shelf: result.shelfPrice,
    list: result.listPrice,
    currency: result.currency,
    badge: result.badge,
  };
}

/** Returns the fields of an entry that record the priced build. */
export function createSnapshot({ input, result }) {
  return {
    buildSnapshot: input.build,
    marketSnapshot: input.market,
    results: getEntryResults(result),
  };
}

function serializeSnapshot({ buildSnapshot, results }) {
  return JSON.stringify([{ ...buildSnapshot, updatedAt: null }, results]);
}

export function isSameSnapshot(first, second) {
  return serializeSnapshot(first) === serializeSnapshot(second);
}
