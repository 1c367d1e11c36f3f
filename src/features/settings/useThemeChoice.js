import { useEffect, useState } from 'react';
import { getAvailableThemeId } from '../../theme';
import { usePro } from '../pro';
import { useSetting } from './useSetting';
import { useThemeId } from './useThemeId';

/**
 * Selecting a theme applies it. A locked theme is only previewed, and is
 * applied if Pro is unlocked while it is selected.
 */
export function useThemeChoice() {
  const { isPro } = usePro();
  const [, setTheme] = useSetting('theme');
  const themeId = useThemeId();
  const [lockedThemeId, setLockedThemeId] = useState(null);

  function selectTheme(nextThemeId) {
    const isAvailable = getAvailableThemeId(nextThemeId, isPro) === nextThemeId;
    setLockedThemeId(isAvailable ? null : nextThemeId);
    if (isAvailable) {
      setTheme(nextThemeId);
    }
  }

  useEffect(() => {
    if (isPro && lockedThemeId) {
      selectTheme(lockedThemeId);
    }
  });

  return {
    selectedId: lockedThemeId ?? themeId,
    isLocked: lockedThemeId !== null,
    selectTheme,
  };
}
