import { Linking } from 'react-native';
import { createLinks } from './links';

test('rejects when no app can open the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No handler.'));
  await expect(createLinks().openUrl('https://example.com')).rejects.toThrow(
    'No handler.',
  );
});

test('passes an incoming URL to the listener', () => {
  const listener = jest.fn();
  createLinks().subscribeToUrls(listener);
  const [, emitEvent] = Linking.addEventListener.mock.lastCall;
  emitEvent({ url: 'shelfward://build' });
  expect(listener).toHaveBeenCalledWith('shelfward://build');
});
