import NativePrinter from '../../specs/NativePrinter';
import { createPrinter } from './printer';

jest.mock('../../specs/NativePrinter', () => ({ printPdf: jest.fn() }));

const JOB = { uri: 'file:///cache/build.pdf', jobName: 'Sancerre 2025' };
const printer = createPrinter();

test('opens the print dialog with the file and job name', async () => {
  await printer.printPdf(JOB);
  expect(NativePrinter.printPdf).toHaveBeenLastCalledWith(JOB.uri, JOB.jobName);
});

test('resolves when the user dismisses the dialog', async () => {
  NativePrinter.printPdf.mockResolvedValue(null);
  await expect(printer.printPdf(JOB)).resolves.toBeUndefined();
});

test('rejects when printing is unavailable', async () => {
  NativePrinter.printPdf.mockRejectedValue(
    new Error('Printing is not available.'),
  );
  await expect(printer.printPdf(JOB)).rejects.toThrow('not available');
});
