import Clipboard from '@react-native-clipboard/clipboard';

export function createClipboard() {
  return {
    copyText: async text => Clipboard.setString(text),
  };
}
