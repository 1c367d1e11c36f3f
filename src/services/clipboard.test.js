import Clipboard from '@react-native-clipboard/clipboard';
import { createClipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

test('copies text to the system clipboard', async () => {
  await createClipboard().copyText('11.81');
  expect(Clipboard.setString).toHaveBeenCalledWith('11.81');
});

test('rejects when the system refuses the copy', async () => {
  Clipboard.setString.mockImplementationOnce(() => {
    throw new Error('Refused.');
  });
  await expect(createClipboard().copyText('1')).rejects.toThrow('Refused.');
});
