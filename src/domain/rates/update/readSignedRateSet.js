import * as v from 'valibot';
import { RateSetSchema } from '..';
import { verifySignedFile } from './signedFile';

/** Verifies the signature, then the schema. Resolves to `{ rateSet }` or `{ error }`. */
export async function readSignedRateSet(bytes, publicKey) {
  const { text, error } = await verifySignedFile(bytes, publicKey);
  if (error) {
    return { error };
  }
  try {
    return { rateSet: v.parse(RateSetSchema, JSON.parse(text).rateSet) };
  } catch {
    return { error: 'badSchema' };
  }
}
