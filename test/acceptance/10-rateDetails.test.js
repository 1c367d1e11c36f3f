import { screen, within } from '@testing-library/react-native';
import { NEW_YORK_EXAMPLE } from '../helpers/examples';
import { pressControl, renderApp } from '../helpers/renderApp';

test('tapping an applied rate shows its source, check date and cost per case', async () => {
  await renderApp(NEW_YORK_EXAMPLE);
  await pressControl('Rates');

  await pressControl(/^New York excise/);

  const sheet = within(screen.getByLabelText('New York excise'));
  expect(sheet.getByText('N.Y. Tax Law 424')).toBeOnTheScreen();
  expect(sheet.getByText('10 Jan 2027')).toBeOnTheScreen();
  // 9 L × 0.26417 gal/L × $0.30.
  expect(sheet.getByText('$0.71')).toBeOnTheScreen();
});
