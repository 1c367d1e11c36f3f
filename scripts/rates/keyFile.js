import { createPrivateKey, generateKeyPairSync } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '..', '..');

/** Reads a PKCS #8 PEM file and returns its raw Ed25519 keys in hex. */
export function readKeyFile(keyPath) {
  const key = createPrivateKey(readFileSync(keyPath));
  if (key.asymmetricKeyType !== 'ed25519') {
    throw new Error(
      `${keyPath} holds an ${key.asymmetricKeyType} key; expected ed25519.`,
    );
  }
  const jwk = key.export({ format: 'jwk' });
  return {
    privateKey: Buffer.from(jwk.d, 'base64url').toString('hex'),
    publicKey: Buffer.from(jwk.x, 'base64url').toString('hex'),
  };
}

/** Writes a new private key, never over an existing file. Returns the public key. */
export function writeKeyFile(keyPath) {
  if (path.resolve(keyPath).startsWith(PROJECT_DIRECTORY + path.sep)) {
    throw new Error(
      `${keyPath} is inside the repository, where the key could be committed.`,
    );
  }
  const pem = generateKeyPairSync('ed25519').privateKey.export({
    format: 'pem',
    type: 'pkcs8',
  });
  writeFileSync(keyPath, pem, { flag: 'wx', mode: 0o600 });
  return readKeyFile(keyPath).publicKey;
}
