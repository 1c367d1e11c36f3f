import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components';
import { createStylesHook, radii, spacing, useLayout } from '../../theme';
import { WaterfallIllustration } from './WaterfallIllustration';

export function WelcomeHero() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide, isLargeText } = useLayout();
  return (
    <View style={[styles.hero, isWide ? styles.wide : styles.compact]}>
      <View style={[styles.text, !isWide && styles.fill]}>
        <AppText variant={isWide ? 'display' : 'title'} color="onFooter">
          {t('welcome.headline')}
        </AppText>
        <AppText
          variant={isWide ? 'body' : 'caption'}
          color="onFooterSecondary"
        >
          {t('welcome.promise')}
        </AppText>
      </View>
      {isWide && <WaterfallIllustration height={180} hasLabels />}
      {!isWide && !isLargeText && (
        <WaterfallIllustration height={68} style={styles.compactChart} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  hero: { borderRadius: radii.card, backgroundColor: colors.footer },
  compact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  wide: {
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing.xxl,
    padding: spacing.xxl,
  },
  text: { gap: spacing.xs },
  fill: { flex: 1 },
  compactChart: { width: 92 },
}));
