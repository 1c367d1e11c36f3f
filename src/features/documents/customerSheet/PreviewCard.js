import { ActivityIndicator, View } from 'react-native';
import { AppText, Badge, Card } from '../../../components';
import {
  describeAbv,
  describePack,
  describeStatus,
} from '../../../domain/exports';
import { joinDetails } from '../../../domain/text';
import { useTextContext } from '../../../i18n';
import { createStylesHook, spacing, useTheme } from '../../../theme';

const PREVIEW_COUNT = 3;

function PriceFigures({ sheet, prices }) {
  const { format } = useTextContext();
  const styles = useStyles();
  return (
    <View style={styles.figures}>
      {prices.map((price, index) => (
        <View key={index} style={styles.figure}>
          <AppText variant="label" color="secondaryText">
            {sheet.priceLabels[index]}
          </AppText>
          <AppText variant="figure">
            {format.formatMoney(price, sheet.currency)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function ProductPreview({ sheet, product }) {
  const text = useTextContext();
  const styles = useStyles();
  const status = describeStatus(product, text);
  return (
    <View style={styles.product}>
      <View style={styles.name}>
        <AppText variant="strong">{product.name}</AppText>
        <AppText variant="caption" color="secondaryText">
          {joinDetails([
            describePack(product, text),
            describeAbv(product, text),
          ])}
        </AppText>
        {status ? <Badge tone="warning" label={status} /> : null}
      </View>
      {product.prices && <PriceFigures sheet={sheet} prices={product.prices} />}
      {product.deals.map(({ minCases, prices }, index) => (
        <AppText key={index} variant="caption" color="accentText">
          {text.t('documents.sheet.dealSummary', {
            quantity: text.t('documents.dealQuantity', { count: minCases }),
            price: text.format.formatMoney(prices[0], sheet.currency),
          })}
        </AppText>
      ))}
    </View>
  );
}

/** Shows the first products from the same allow-listed data as the exports. */
export function PreviewCard({
  form: { pricedProducts, isPricing, createSheet },
}) {
  const { t, format } = useTextContext();
  const { colors } = useTheme();
  const styles = useStyles();
  const sheet = createSheet(pricedProducts.slice(0, PREVIEW_COUNT));
  const otherCount = pricedProducts.length - PREVIEW_COUNT;
  const isEmpty = pricedProducts.length === 0 && !isPricing;
  return (
    <Card
      icon="eye-outline"
      title={t('documents.sheet.preview')}
      isList
      accessory={
        isPricing && (
          <ActivityIndicator
            accessibilityLabel={t('documents.sheet.pricing')}
            color={colors.accentText}
          />
        )
      }
    >
      {sheet.products.map((product, index) => (
        <ProductPreview key={index} sheet={sheet} product={product} />
      ))}
      <View style={styles.product}>
        {otherCount > 0 && (
          <AppText variant="strong">
            {t('documents.sheet.otherProducts', {
              total: format.formatNumber(otherCount),
            })}
          </AppText>
        )}
        <AppText variant="caption" color="secondaryText">
          {t(
            isEmpty
              ? 'documents.sheet.chooseProducts'
              : 'documents.sheet.privacy',
          )}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  product: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  name: { alignItems: 'flex-start', gap: 2 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  figure: { alignItems: 'flex-start', gap: 2, minWidth: 140, maxWidth: '100%' },
}));
