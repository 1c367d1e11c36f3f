import { createPublicKey, generateKeyPairSync, verify } from 'node:crypto';
import fc from 'fast-check';
import { createSignedFile, verifySignedFile } from './signedFile';

function createKeyPair() {
  const jwk = generateKeyPairSync('ed25519').privateKey.export({
    format: 'jwk',
  });
  return {
    jwk,
    privateKey: Buffer.from(jwk.d, 'base64url').toString('hex'),
    publicKey: Buffer.from(jwk.x, 'base64url').toString('hex'),
  };
}

const { jwk, privateKey, publicKey } = createKeyPair();
const rateSet = { version: '2027.01.10.1', source: 'Côte d’Or £' };
const file = createSignedFile(rateSet, privateKey);

test('a signed file is JSON that holds the rate set', async () => {
  const { text } = await verifySignedFile(file, publicKey);

  expect(JSON.parse(text).rateSet).toEqual(rateSet);
});

test('the signature is standard Ed25519 over the bytes after the header', () => {
  const { signature } = JSON.parse(Buffer.from(file).toString());

  expect(
    verify(
      null,
      file.subarray(154),
      createPublicKey({ key: jwk, format: 'jwk' }),
      Buffer.from(signature, 'hex'),
    ),
  ).toBe(true);
});

test('a file that spans several hash chunks verifies', async () => {
  const largeFile = createSignedFile({ text: 'x'.repeat(30_000) }, privateKey);

  expect(await verifySignedFile(largeFile, publicKey)).toHaveProperty('text');
});

test('another key does not verify the file', async () => {
  expect(await verifySignedFile(file, createKeyPair().publicKey)).toEqual({
    error: 'badSignature',
  });
});

test('changing any one byte is rejected', async () => {
  const property = fc.asyncProperty(
    fc.nat(file.length - 1),
    fc.integer({ min: 1, max: 255 }),
    async (index, increment) => {
      const alteredFile = file.slice();
      alteredFile[index] += increment;

      expect(await verifySignedFile(alteredFile, publicKey)).toHaveProperty(
        'error',
      );
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 100 });
});

test('an empty body is not a rate file', async () => {
  expect(await verifySignedFile(new Uint8Array(), publicKey)).toEqual({
    error: 'notRateFile',
  });
});
