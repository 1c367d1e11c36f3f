import { screen } from '@testing-library/react-native';
import { NEW_YORK_EXAMPLE } from '../helpers/examples';
import { enterText, pressControl, renderApp } from '../helpers/renderApp';

test('pricing at the FOB solved for a target shelf price reproduces the target', async () => {
  await renderApp(NEW_YORK_EXAMPLE);

  await pressControl('Target');
  enterText('Target shelf price', '19.99');
  await pressControl('Apply this cost');

  expect(
    screen.getByRole('button', { name: 'Copy shelf price, $19.99' }),
  ).toBeOnTheScreen();
});
