import { Linking } from 'react-native';

export function createLinks() {
  return {
    openUrl: url => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
    subscribeToUrls(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) =>
        listener(url),
      );
      return () => subscription.remove();
    },
  };
}
