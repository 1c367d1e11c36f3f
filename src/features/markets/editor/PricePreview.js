import { View } from 'react-native';
import { useTextContext } from '../../../i18n';
import { createStylesHook, radii, spacing } from '../../../theme';
import { NoPriceMessage } from '../../build/NoPriceMessage';
import { PriceFigures } from '../../build/PriceFigures';
import { describeMissingPrice } from '../describeMarket';

function describeNoPreview(row, text) {
  if (row.result.hasDraftErrors) {
    return text.t('marketEditor.previewIncomplete');
  }
  return row.build.price === null
    ? text.t('marketEditor.previewNeedsCost')
    : describeMissingPrice(row, text);
}

/** The current build's prices in the unsaved `market`, from useDraftPricing. */
export function PricePreview({ market, pricing, onEnterRate }) {
  const text = useTextContext();
  const styles = useStyles();
  const { build, result } = pricing;
  return (
    <View style={styles.preview}>
      {result.ok ? (
        <PriceFigures result={result} outlet={build.outlet} />
      ) : (
        <NoPriceMessage
          result={result}
          message={describeNoPreview({ market, ...pricing }, text)}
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
}));
