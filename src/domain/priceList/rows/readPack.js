import { parsePackCell } from '../cells/packs';
import { findPack } from '../pack/parsePack';
import { AMBIGUOUS } from '../pack/sizes';
import { getCell } from '../table/sheet';
import { memoize } from '../text';

const PACK_FIELDS = ['units', 'size', 'pack'];
// 331 ml beside '33cl' is a rounding difference.
const TOLERANCE = { sizeMl: 5, units: 0 };

/** Returns the one value that the sources state for `key`, or null. Disagreement is an error. */
function mergeValue(sources, key, errors) {
  let stated = null;
  let ambiguous = null;
  for (const source of sources) {
    const value = source.pack[key];
    if (value === AMBIGUOUS) {
      ambiguous = source;
    } else if (value !== null && stated === null) {
      stated = source;
    } else if (
      value !== null &&
      Math.abs(value - stated.pack[key]) > TOLERANCE[key]
    ) {
      errors.push({
        field: key,
        code: 'conflict',
        text: String(stated.pack[key]),
        otherText: String(value),
      });
      return null;
    }
  }
  if (ambiguous && !stated) {
    errors.push({ field: key, code: 'ambiguous', text: ambiguous.text });
  }
  return stated ? stated.pack[key] : null;
}

/** Returns a function that merges the pack from a row's pack columns and its name. */
export function createPackReader({ sizeUnit }) {
  const readers = PACK_FIELDS.map(field => ({
    field,
    readSource: memoize(cell => ({
      text: String(cell),
      pack: parsePackCell(cell, { field, sizeUnit }),
    })),
  }));

  return function readPack({ cells, columns, errors, foldedName, name }) {
    const sources = [];
    for (const { field, readSource } of readers) {
      if (columns[field] !== null) {
        const source = readSource(getCell(cells, columns[field]));
        sources.push(source);
        if (source.pack.isInvalid) {
          const errorField = field === 'size' ? 'sizeMl' : 'units';
          errors.push({
            field: errorField,
            code: 'invalid',
            text: source.text,
          });
        }
      }
    }
    sources.push({ text: name, pack: findPack(foldedName) });

    const errorCount = errors.length;
    const sizeMl = mergeValue(sources, 'sizeMl', errors);
    const nominalSource =
      sizeMl === null &&
      errors.length === errorCount &&
      sources.find(source => source.pack.nominalSizeMl);
    return {
      units: mergeValue(sources, 'units', errors),
      sizeMl: nominalSource ? nominalSource.pack.nominalSizeMl : sizeMl,
    };
  };
}
