import { endpoints } from './endpoints';

test('every configured address uses HTTPS', () => {
  const urls = [endpoints.ecbUrl, endpoints.rateSetUrl].filter(Boolean);

  expect(urls.filter(url => !url.startsWith('https://'))).toEqual([]);
});

test('the rate host has both an address and a 32-byte key, or neither', () => {
  const hasKey = /^[0-9a-f]{64}$/.test(endpoints.rateSetPublicKey);

  expect(hasKey).toBe(endpoints.rateSetUrl !== null);
});
