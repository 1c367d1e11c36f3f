import { endpoints } from '../../src/config/endpoints';
import developmentKeyPair from './developmentKeyPair.json';

// The development private key is committed, so anyone can sign with it.
test('the release configuration does not trust the development key', () => {
  expect(endpoints.rateSetPublicKey?.toLowerCase()).not.toBe(
    developmentKeyPair.publicKey,
  );
});
