import { createFileMetadata } from './files';

test('joins the parts that have text', () => {
  expect(createFileMetadata(['Price sheet', '', '2027-01-15'], 'csv')).toEqual({
    name: 'Price sheet - 2027-01-15.csv',
    mimeType: 'text/csv',
  });
});

test('replaces the characters that file systems reserve', () => {
  expect(createFileMetadata(['../Château <b>: 50%\n"a/b"'], 'pdf').name).toBe(
    'Château b 50 a b.pdf',
  );
});

test('keeps the longest name under 255 bytes', () => {
  const { name } = createFileMetadata(
    ['Comparación de mercados', '🍷'.repeat(200), '2027-01-15'],
    'xlsx',
  );
  expect(Buffer.byteLength(name)).toBeLessThan(255);
});
