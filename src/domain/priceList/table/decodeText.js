import { TextDecoder as BytesDecoder } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';

// chardet is slow on Hermes, so it gets a sample that starts where encodings differ.
const SAMPLE_BYTES = 8192;
const UNICODE_ENCODING = /^UTF-(8|16)/;

/** Decodes UTF-8, UTF-16 or Windows-1252, which covers the supported languages. */
export function decodeText(bytes) {
  const sampleStart = Math.max(
    0,
    bytes.findIndex(byte => byte > 0x7f),
  );
  const sample = bytes.subarray(sampleStart, sampleStart + SAMPLE_BYTES);
  const match = analyse(sample).find(({ name }) => UNICODE_ENCODING.test(name));
  return new BytesDecoder(match?.name ?? 'windows-1252').decode(bytes);
}
