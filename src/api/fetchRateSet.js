import {
  MAX_SIGNED_FILE_BYTE_COUNT,
  readSignedRateSet,
} from '../domain/rates/update';
import { downloadBytes } from './downloadBytes';

/** Resolves to the host's verified and validated `{ rateSet }`, or to `{ error }`. */
export async function fetchRateSet({
  rateSetUrl,
  rateSetPublicKey,
  timeoutMs,
}) {
  const { bytes, error } = await downloadBytes(rateSetUrl, {
    timeoutMs,
    maxByteCount: MAX_SIGNED_FILE_BYTE_COUNT,
  });
  return error ? { error } : readSignedRateSet(bytes, rateSetPublicKey);
}
