import { screen } from '@testing-library/react-native';
import { UK_EXAMPLE } from '../helpers/examples';
import {
  enterText,
  pressControl,
  renderApp,
  selectOption,
} from '../helpers/renderApp';

async function readDutyAtStrength(abv) {
  enterText('ABV', abv);
  await pressControl('Details');
  const duty = screen.getByText(/^\+£1\d\d\./).props.children;
  await pressControl('Back');
  return Number(duty.replace('+£', ''));
}

test('raising spirits from 40% to 45% raises duty by 12.5%', async () => {
  await renderApp(UK_EXAMPLE);
  await selectOption('Spirits');

  const dutyAt40 = await readDutyAtStrength('40');
  const dutyAt45 = await readDutyAtStrength('45');

  expect(dutyAt45 / dutyAt40).toBeCloseTo(1.125, 3);
});
