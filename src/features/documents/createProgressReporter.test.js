import { createProgressReporter } from '../../domain/scheduling/createProgressReporter';

let controller;
let onProgress;
let reportProgress;

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(0);
  controller = new AbortController();
  onProgress = jest.fn();
  reportProgress = createProgressReporter({
    onProgress,
    signal: controller.signal,
  });
});
afterEach(() => jest.restoreAllMocks());

test('shows no progress for quick work', async () => {
  await reportProgress(0.5);
  expect(onProgress).not.toHaveBeenCalled();
});

test('shows progress once a time slice has passed', async () => {
  Date.now.mockReturnValue(100);
  await reportProgress(0.5);
  expect(onProgress).toHaveBeenCalledWith(0.5);
});

test('rejects after the signal aborts', async () => {
  controller.abort();
  await expect(reportProgress(0.5)).rejects.toThrow('cancelled');
});
