import { render, screen } from '@testing-library/react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { createPdfService } from './pdf';

jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-pdf', () => 'Pdf');

const BYTES = Uint8Array.of(37, 80, 68, 70);
const GENERATED = { filePath: '/tmp/PDF_1.pdf', numberOfPages: '1' };
const OPTIONS = {
  html: '<p>Prices</p>',
  name: 'Prices.pdf',
  pageSize: { width: 595, height: 842 },
};

let files;
let pdf;

beforeEach(() => {
  generatePDF.mockReset().mockResolvedValue(GENERATED);
  files = {
    readBytes: jest.fn(async () => BYTES),
    writeTemporaryFile: jest.fn(async ({ name }) => `file:///cache/${name}`),
    deleteFile: jest.fn(),
  };
  pdf = createPdfService(files);
});

test('converts at the requested page size with no added margin', async () => {
  await pdf.createPdf(OPTIONS);
  expect(generatePDF).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842, padding: 0 }),
  );
});

test('returns a file with the requested name', async () => {
  expect(await pdf.createPdf(OPTIONS)).toBe('file:///cache/Prices.pdf');
});

test('deletes the generated file even when the write fails', async () => {
  files.writeTemporaryFile.mockRejectedValue(new Error('ENOSPC'));
  await expect(pdf.createPdf(OPTIONS)).rejects.toThrow('ENOSPC');
  expect(files.deleteFile).toHaveBeenCalledWith('file:///tmp/PDF_1.pdf');
});

test('waits for the running conversion before the next', async () => {
  generatePDF.mockReturnValueOnce(new Promise(() => {}));
  pdf.createPdf(OPTIONS);
  pdf.createPdf(OPTIONS);
  await new Promise(setImmediate);
  expect(generatePDF).toHaveBeenCalledTimes(1);
});

test('converts again after a failure', async () => {
  generatePDF.mockRejectedValueOnce(new Error('PDF conversion timed out'));
  await expect(pdf.createPdf(OPTIONS)).rejects.toThrow('timed out');
  await expect(pdf.createPdf(OPTIONS)).resolves.toMatch(/Prices\.pdf$/);
});

test('shows a local file without trusting unknown certificates', () => {
  render(<pdf.PdfView uri="file:///cache/Prices.pdf" label="Prices" />);
  expect(screen.getByLabelText('Prices').props).toMatchObject({
    source: { uri: 'file:///cache/Prices.pdf' },
    trustAllCerts: false,
  });
});
