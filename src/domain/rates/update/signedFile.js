import { TextDecoder, TextEncoder } from '@exodus/bytes/encoding-lite.js';
import { hashes, sign, verifyAsync } from '@noble/ed25519';
import { sha512 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { yieldToEventLoop } from '../../scheduling';

/*
 * A signed file is the JSON document {"signature":"<hex>","rateSet":{...}}.
 * The header, up to and including "rateSet":, has a fixed length, and the
 * signature covers every byte after it. Nothing is parsed before it is verified.
 */
const formatHeader = signature => `{"signature":"${signature}","rateSet":`;
const HEADER_PATTERN = /^\{"signature":"([0-9a-f]{128})","rateSet":$/;
const HEADER_BYTE_COUNT = formatHeader('0'.repeat(128)).length;

export const MAX_SIGNED_FILE_BYTE_COUNT = 2_000_000;

// Hermes hashes about 8 KB in one frame.
const HASH_CHUNK_BYTE_COUNT = 8192;

/** Yields to the event loop between chunks, so that typing stays responsive. */
async function hashInChunks(bytes) {
  const hash = sha512.create();
  for (let start = 0; start < bytes.length; start += HASH_CHUNK_BYTE_COUNT) {
    hash.update(bytes.subarray(start, start + HASH_CHUNK_BYTE_COUNT));
    await yieldToEventLoop();
  }
  return hash.digest();
}

hashes.sha512 = sha512;
hashes.sha512Async = hashInChunks;

/** Returns the bytes of the signed file. `privateKey` is 32 bytes in hex. */
export function createSignedFile(rateSet, privateKey) {
  const encoder = new TextEncoder();
  const signedBytes = encoder.encode(`${JSON.stringify(rateSet)}}`);
  const signature = bytesToHex(sign(signedBytes, hexToBytes(privateKey)));
  return concatBytes(encoder.encode(formatHeader(signature)), signedBytes);
}

/**
 * Resolves to `{ text }`, the file's JSON, when the signature matches
 * `publicKey` (32 bytes in hex), and otherwise to `{ error }`.
 */
export async function verifySignedFile(bytes, publicKey) {
  const decoder = new TextDecoder();
  const headerMatch = HEADER_PATTERN.exec(
    decoder.decode(bytes.subarray(0, HEADER_BYTE_COUNT)),
  );
  if (!headerMatch) {
    return { error: 'notRateFile' };
  }
  const isAuthentic = await verifyAsync(
    hexToBytes(headerMatch[1]),
    bytes.subarray(HEADER_BYTE_COUNT),
    hexToBytes(publicKey),
    { zip215: false },
  );
  return isAuthentic
    ? { text: decoder.decode(bytes) }
    : { error: 'badSignature' };
}
