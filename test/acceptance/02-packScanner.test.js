import { screen } from '@testing-library/react-native';
import { UK_EXAMPLE } from '../helpers/examples';
import { pressControl, renderApp } from '../helpers/renderApp';

test('pointing the scanner at "6x1.75L" sets 6 units of 1750 ml', async () => {
  const { textReader } = await renderApp(UK_EXAMPLE);
  textReader.setLines(['LONDON DRY GIN', '6x1.75L']);

  await pressControl('Scan a pack');

  expect(await screen.findByLabelText('Pack')).toHaveDisplayValue('6 × 1.75 L');
});
