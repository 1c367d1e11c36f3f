import { act, fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import { NEW_YORK_EXAMPLE } from '../helpers/examples';
import {
  chooseOption,
  enterText,
  renderApp,
  restartApp,
} from '../helpers/renderApp';
import { setUpHosts } from '../helpers/setUpHosts';

const FIELD_LABEL = 'EUR → USD';

const hosts = setUpHosts();
const getSpy = jest.spyOn(axios, 'get');

function renderBuild({ ecbOutcome = 'valid', ...fields } = {}) {
  return renderApp({
    ...NEW_YORK_EXAMPLE,
    build: { ...NEW_YORK_EXAMPLE.build, fxRate: null, ...fields },
    services: { endpoints: hosts.createEcbEndpoints(ecbOutcome) },
  });
}

function requestDailyRate() {
  fireEvent.press(screen.getByLabelText('Daily rate from the ECB'));
}

/** A discarded reply changes nothing on screen, so this waits on the request itself. */
async function waitForReply() {
  const request = getSpy.mock.results.at(-1).value;
  await act(() => Promise.allSettled([request]));
}

async function fetchDailyRate() {
  requestDailyRate();
  await waitForReply();
}

test('the ECB is not contacted until the user asks', async () => {
  await renderBuild();

  expect(hosts.getRequestPaths()).toEqual([]);
});

test('the daily rate prices the build', async () => {
  await renderBuild();

  await fetchDailyRate();

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('1.1700');
  expect(screen.getByLabelText('Copy shelf price, $24.90')).toBeOnTheScreen();
});

test("the source and the file's own date persist across a restart", async () => {
  const services = await renderBuild();
  await fetchDailyRate();

  await restartApp(services);

  expect(screen.getByText('ECB · 8 Jan 2027')).toBeOnTheScreen();
});

test('editing a daily rate makes it manual', async () => {
  await renderBuild();
  await fetchDailyRate();

  enterText(FIELD_LABEL, '1.2');

  expect(screen.getByText('Manual · 15 Jan 2027')).toBeOnTheScreen();
});

test.each(['offline', 'serverError', 'html'])(
  'the outcome %s asks for a rate and keeps the current one',
  async ecbOutcome => {
    await renderBuild({ ecbOutcome, fxRate: '1.1' });

    await fetchDailyRate();

    expect(screen.getByText('Offline, enter a rate')).toBeOnTheScreen();
    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('1.1');
  },
);

test('typing a rate clears the offline message', async () => {
  await renderBuild({ ecbOutcome: 'offline' });
  await fetchDailyRate();

  enterText(FIELD_LABEL, '1.2');

  expect(screen.queryByText('Offline, enter a rate')).toBeNull();
});

test('a currency that the ECB does not publish is named', async () => {
  await renderBuild({ buyCurrency: 'CLP' });

  await fetchDailyRate();

  expect(screen.getByText(/The ECB has no CLP rate/)).toBeOnTheScreen();
});

test('a reply that arrives after the user typed a rate is discarded', async () => {
  await renderBuild();

  requestDailyRate();
  enterText(FIELD_LABEL, '1.25');
  await waitForReply();

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('1.25');
});

test('a reply that arrives after a currency change is discarded', async () => {
  await renderBuild();

  requestDailyRate();
  fireEvent.press(screen.getByLabelText('Currency: EUR'));
  fireEvent.press(screen.getByLabelText('GBP'));
  await waitForReply();

  expect(screen.getByLabelText('GBP → USD')).toHaveDisplayValue('');
});

test('clearing the field keeps the remembered rate', async () => {
  await renderBuild();
  await fetchDailyRate();

  ['1.17', '1', ''].forEach(typedText => enterText(FIELD_LABEL, typedText));
  await chooseOption('Currency', 'GBP');
  await chooseOption('Currency', 'EUR');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('1.1700');
});
