import { StyleSheet, View } from 'react-native';
import { AppText, IconTile } from '../../components';
import { useTextContext } from '../../i18n';
import { useAppStore } from '../../stores/AppContext';
import { createStylesHook, radii, spacing, ThemeProvider } from '../../theme';

const SCHEMES = ['light', 'dark'];
const SPECIMEN_PRICE = '24.99';

function SchemePreview({ scheme }) {
  const { t, format } = useTextContext();
  const styles = useStyles();
  const currency = useAppStore('build', state => state.market?.currency);
  return (
    <View style={styles.preview}>
      <View style={styles.card}>
        <IconTile name="bottle-wine-outline" />
        <View style={styles.button}>
          <AppText variant="action" color="onAccent" maxFontSizeMultiplier={1}>
            {t(`settings.options.${scheme}`)}
          </AppText>
        </View>
      </View>
      <View style={styles.footer}>
        <AppText variant="label" color="footerAccent" maxFontSizeMultiplier={1}>
          {t('common.shelf')}
        </AppText>
        <AppText variant="title" color="onFooter" maxFontSizeMultiplier={1}>
          {format.formatMoney(SPECIMEN_PRICE, currency ?? 'USD')}
        </AppText>
      </View>
    </View>
  );
}

/** A picture of `themeId` in light and dark, whatever the theme in use. */
export function ThemePreview({ themeId }) {
  const { t } = useTextContext();
  return (
    <View
      accessible
      role="img"
      aria-label={t('themes.preview', { name: t(`themes.names.${themeId}`) })}
      style={layout.row}
    >
      {SCHEMES.map(scheme => (
        <ThemeProvider key={scheme} themeId={themeId} scheme={scheme}>
          <SchemePreview scheme={scheme} />
        </ThemeProvider>
      ))}
    </View>
  );
}

const layout = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});

const useStyles = createStylesHook(colors => ({
  preview: {
    flex: 1,
    gap: 6,
    padding: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
  card: {
    flexDirection: 'row',
    gap: 6,
    padding: 6,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control - 3,
    backgroundColor: colors.accentFill,
  },
  footer: {
    alignItems: 'flex-end',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.footer,
  },
}));
