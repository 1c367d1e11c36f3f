import { Linking } from 'react-native';

export function createLinks() {
  return {
    openUrl: url => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
  };
}
