// The test doubles that React Native's UI libraries publish for Jest.
import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { Dimensions } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => {
  const phoneSize = { width: 390, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window: phoneSize, screen: phoneSize });
});
