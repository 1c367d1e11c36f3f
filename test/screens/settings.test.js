import { act, screen, within } from '@testing-library/react-native';
import { version } from '../../package.json';
import { getColors } from '../../src/theme';
import { UK_EXAMPLE } from '../helpers/examples';
import {
  openTab,
  pressControl,
  renderApp,
  restartApp,
  selectOption,
} from '../helpers/renderApp';

async function openSettings(options) {
  const services = await renderApp({ ...UK_EXAMPLE, ...options });
  await openTab('Settings');
  return services;
}

async function chooseTheme(name) {
  await pressControl(/^Theme/);
  await selectOption(name);
}

const getThemeRow = name =>
  within(screen.getByRole('button', { name: 'Theme' })).getByText(name);

test('choosing Spanish translates the app at once', async () => {
  await openSettings();
  await selectOption('Español');
  expect(screen.getByRole('tab', { name: 'Ajustes' })).toBeOnTheScreen();
});

test('the chosen language persists across a restart', async () => {
  const services = await openSettings();
  await selectOption('Español');
  await restartApp(services);
  expect(screen.getByRole('tab', { name: 'Ajustes' })).toBeOnTheScreen();
});

test('choosing the dark appearance recolours the app at once', async () => {
  await openSettings();
  await selectOption('Dark');
  expect(screen.getByText('About Shelfward')).toHaveStyle({
    color: getColors('indigo', 'dark').text,
  });
});

test('a free theme applies without Pro', async () => {
  await openSettings();
  await chooseTheme('Claret');
  await pressControl('Back');
  expect(getThemeRow('Claret')).toBeOnTheScreen();
});

test('a Pro theme is only previewed without Pro', async () => {
  await openSettings();
  await chooseTheme('Plum');
  expect(screen.getByLabelText('Preview of Plum')).toBeOnTheScreen();
  await pressControl('Back');
  expect(getThemeRow('Indigo')).toBeOnTheScreen();
});

test('buying Pro applies the previewed theme', async () => {
  await openSettings();
  await chooseTheme('Plum');
  await pressControl('Unlock Pro to use Plum');
  await pressControl('Unlock Pro for $49.99');
  await pressControl('Back');
  expect(getThemeRow('Plum')).toBeOnTheScreen();
});

test('a Pro theme returns when Pro is lost and regained', async () => {
  const { billing } = await openSettings({ isPro: true });
  await chooseTheme('Plum');
  await pressControl('Back');
  await act(async () => billing.pushState('notOwned'));
  expect(getThemeRow('Indigo')).toBeOnTheScreen();
  await act(async () => billing.pushState('owned'));
  expect(getThemeRow('Plum')).toBeOnTheScreen();
});

test('About shows the version', async () => {
  await openSettings();
  expect(screen.getByText(version)).toBeOnTheScreen();
});

test('About opens the privacy statement', async () => {
  await openSettings();
  await pressControl(/^Privacy/);
  expect(screen.getByText('Photos are never uploaded')).toBeOnTheScreen();
});

test('About opens the licence text of a package', async () => {
  await openSettings();
  await pressControl(/^Licences/);
  await pressControl(/^@babel\/core/);
  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
