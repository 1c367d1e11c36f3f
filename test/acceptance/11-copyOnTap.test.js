import { screen } from '@testing-library/react-native';
import { UK_EXAMPLE } from '../helpers/examples';
import { pressControl, renderApp } from '../helpers/renderApp';

test('tapping the shelf price copies it', async () => {
  const { clipboard } = await renderApp(UK_EXAMPLE);

  await pressControl(/^Copy shelf price/);

  expect(await clipboard.readText()).toBe('11.81');
  expect(screen.getByText('Copied £11.81')).toBeOnTheScreen();
});
