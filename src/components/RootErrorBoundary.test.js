import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { LanguageProvider } from '../i18n';
import { ThemeProvider } from '../theme';
import { RootErrorBoundary } from './RootErrorBoundary';

let isBroken;

function UnreliableScreen() {
  if (isBroken) {
    throw new Error('isBroken is true.');
  }
  return <Text>Recovered</Text>;
}

beforeEach(() => {
  isBroken = true;
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <LanguageProvider language="en">
      <ThemeProvider themeId="indigo" scheme="light">
        <RootErrorBoundary>
          <UnreliableScreen />
        </RootErrorBoundary>
      </ThemeProvider>
    </LanguageProvider>,
  );
});
afterEach(() => jest.restoreAllMocks());

test('shows a message when a screen throws', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('renders the app again on retry', () => {
  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
