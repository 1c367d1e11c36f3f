import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { parseReferenceRates } from '../domain/exchangeRates';
import { downloadBytes } from './downloadBytes';

// The daily file is about 1.6 KB.
const MAX_BYTE_COUNT = 100_000;

/** Resolves to the ECB's `{ referenceRates }`, or to `{ error }`. */
export async function fetchReferenceRates({ ecbUrl, timeoutMs }) {
  const { bytes, error } = await downloadBytes(ecbUrl, {
    timeoutMs,
    maxByteCount: MAX_BYTE_COUNT,
  });
  if (error) {
    return { error };
  }
  try {
    return {
      referenceRates: parseReferenceRates(new TextDecoder().decode(bytes)),
    };
  } catch {
    return { error: 'notReferenceFile' };
  }
}
