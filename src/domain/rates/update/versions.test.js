import { compareVersions, createNextVersion } from './versions';

test.each([
  ['2027.01.10.10', '2027.01.10.9', 1],
  ['2027.01.10.1', '2027.01.10.1', 0],
  ['2027.01.10', '2027.01.10.1', -1],
  ['2026.12.31.5', '2027.01.01.1', -1],
])('compareVersions(%s, %s) has the sign %d', (left, right, expectedSign) => {
  expect(Math.sign(compareVersions(left, right))).toBe(expectedSign);
});

test('a second version on one date increments the serial', () => {
  expect(createNextVersion('2027.01.10.9', '2027-01-10')).toBe('2027.01.10.10');
});

test('the first version on a date has the serial 1', () => {
  expect(createNextVersion('2027.01.10.9', '2027-02-01')).toBe('2027.02.01.1');
});

test('a date before the current version is rejected', () => {
  expect(() => createNextVersion('2027.01.10.1', '2027-01-09')).toThrow(
    '2027-01-09',
  );
});
