import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../components';
import { ProBadge, usePro } from '../features/pro';
import { ThemeGroupCard } from '../features/settings/ThemeGroupCard';
import { ThemePreview } from '../features/settings/ThemePreview';
import { useThemeChoice } from '../features/settings/useThemeChoice';
import { useLayout } from '../theme';
import { PALETTES } from '../theme/palettes';

export function ThemesScreen() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { requirePro } = usePro();
  const { selectedId, isLocked, selectTheme } = useThemeChoice();
  const name = t(`themes.names.${selectedId}`);
  // A phone pins the preview, so that it stays in view while the swatches scroll.
  const preview = <ThemePreview themeId={selectedId} />;
  return (
    <Screen
      title={t('settings.names.theme')}
      subtitle={isLocked ? t('themes.preview', { name }) : name}
      headerContent={!isWide && preview}
      footer={
        isLocked && (
          <Button
            icon="lock-open-variant-outline"
            label={t('themes.unlock', { name })}
            onPress={() => requirePro('themes')}
          />
        )
      }
    >
      {isWide && preview}
      <ThemeGroupCard
        icon="palette-outline"
        title={t('themes.free')}
        palettes={PALETTES.filter(palette => !palette.isPro)}
        selectedId={selectedId}
        onSelect={selectTheme}
      />
      <ThemeGroupCard
        icon="crown-outline"
        title={t('pro.features.themes.title')}
        accessory={<ProBadge />}
        palettes={PALETTES.filter(palette => palette.isPro)}
        selectedId={selectedId}
        onSelect={selectTheme}
      />
    </Screen>
  );
}
