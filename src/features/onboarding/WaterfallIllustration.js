import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components';
import { spacing, useTheme } from '../../theme';

// `start` and `end` are fractions of the illustration's height.
const BARS = [
  { name: 'cost', color: 'chartProduct', start: 0, end: 0.36 },
  { name: 'freight', color: 'chartFreight', start: 0.36, end: 0.48 },
  { name: 'duty', color: 'chartTax', start: 0.48, end: 0.68 },
  { name: 'margins', color: 'chartWholesale', start: 0.68, end: 1 },
  { name: 'shelf', color: 'onFooter', start: 0, end: 1 },
];

/** A decorative waterfall chart of a cost growing into a shelf price. */
export function WaterfallIllustration({ height, hasLabels, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.chart, { gap: height / 20 }, style]}>
      {BARS.map(({ name, color, start, end }) => (
        <View key={name} style={styles.column}>
          <View style={{ height }}>
            <View
              style={{
                height: (end - start) * height,
                marginTop: (1 - end) * height,
                borderRadius: height / 20,
                backgroundColor: colors[color],
              }}
            />
          </View>
          {hasLabels && (
            <AppText
              variant="small"
              color="onFooterSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={styles.label}
            >
              {t(`welcome.bars.${name}`)}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, gap: spacing.sm },
  label: { textAlign: 'center' },
});
