import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createFakeServices } from '../fakes/createFakeServices';
import { seedStorage } from './seedStorage';

// The tab navigator updates its state a frame and 32 ms after it shows a tab.
const TAB_TRANSITION_MS = 70;
// Captured at import, so that it also works in tests with fake timers.
const setRealTimeout = setTimeout;

function waitForTabTransition() {
  return act(
    () => new Promise(resolve => setRealTimeout(resolve, TAB_TRANSITION_MS)),
  );
}

async function mountApp(services) {
  render(<App services={services} />);
  await waitForTabTransition();
}

/**
 * Renders the whole app on fakes, and returns its services. Takes the options
 * of createFakeServices and seedStorage; `services` replaces single fakes.
 */
export async function renderApp({ services: overrides, ...options } = {}) {
  const services = { ...createFakeServices(options), ...overrides };
  seedStorage(services, options);
  await mountApp(services);
  return services;
}

/** Closes the app and launches it again on the same storage. */
export async function restartApp(services) {
  screen.unmount();
  await mountApp(services);
}

/** Presses the one control of `role` whose accessible name matches `name`. */
export async function pressControl(name, role = 'button') {
  const control = screen.getByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function openTab(name) {
  await pressControl(name, 'tab');
  await waitForTabTransition();
}

export const selectOption = name => pressControl(name, 'radio');

export function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Opens the ChoiceInput labelled `label` and selects `optionLabel`. */
export async function chooseOption(label, optionLabel) {
  await pressControl(new RegExp(`^${label}: `));
  if (screen.queryByLabelText('Search')) {
    enterText('Search', optionLabel);
  }
  await selectOption(optionLabel);
}
