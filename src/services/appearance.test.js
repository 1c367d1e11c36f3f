import { Appearance } from 'react-native';
import { createAppearance } from './appearance';

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('sets the %s appearance as the %s scheme', (appearance, scheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  createAppearance().setAppearance(appearance);
  expect(setColorScheme).toHaveBeenLastCalledWith(scheme);
});
