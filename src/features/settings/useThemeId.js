import { getAvailableThemeId } from '../../theme';
import { usePro } from '../pro';
import { useSetting } from './useSetting';

/** Returns the theme in use, which differs from the setting without Pro. */
export function useThemeId() {
  const [themeId] = useSetting('theme');
  return getAvailableThemeId(themeId, usePro().isPro);
}
