import { View } from 'react-native';
import { AppText, Button, Icon } from '../../../components';
import { useTextContext } from '../../../i18n';
import { createStylesHook, radii, spacing } from '../../../theme';
import { PriceFigures } from '../../build/PriceFigures';
import { usePro } from '../../pro';
import { describeMissingPrice } from '../describeMarket';

function describeNoPreview(row, text) {
  if (row.result.hasDraftErrors) {
    return text.t('marketEditor.previewIncomplete');
  }
  return row.build.price === null
    ? text.t('marketEditor.previewNeedsCost')
    : describeMissingPrice(row, text);
}

function NoPreviewMessage({ market, pricing, onEnterRate }) {
  const text = useTextContext();
  const styles = useStyles();
  const { requirePro } = usePro();
  const { needsPro, errors } = pricing.result;
  const isRateMissing = errors[0]?.field === 'rate';
  return (
    <View style={styles.messageRow}>
      <Icon name="information-outline" color="footerAccent" />
      <AppText
        accessibilityLiveRegion="polite"
        variant="caption"
        color="onFooter"
        maxFontSizeMultiplier={1.3}
        style={styles.message}
      >
        {describeNoPreview({ market, ...pricing }, text)}
      </AppText>
      {needsPro && (
        <Button
          label={text.t('pro.unlock')}
          isCompact
          onPress={() => requirePro('controlStates')}
        />
      )}
      {isRateMissing && (
        <Button
          label={text.t('build.enterRate')}
          isCompact
          onPress={() => onEnterRate(errors[0].params.rateId)}
        />
      )}
    </View>
  );
}

/** The current build's prices in the unsaved `market`, from useDraftPricing. */
export function PricePreview({ market, pricing, onEnterRate }) {
  const styles = useStyles();
  const { build, result } = pricing;
  return (
    <View style={styles.preview}>
      {result.ok ? (
        <PriceFigures result={result} outlet={build.outlet} />
      ) : (
        <NoPreviewMessage
          market={market}
          pricing={pricing}
          onEnterRate={onEnterRate}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  preview: {
    justifyContent: 'center',
    minHeight: 66,
    paddingHorizontal: 14,
    paddingTop: 10,
    paddingBottom: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.footer,
  },
  messageRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
}));
