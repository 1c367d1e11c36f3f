import { StyleSheet, View } from 'react-native';
import { AppText, ContextMenu, RateBadge, Touchable } from '../../components';
import { describeTier } from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { spacing } from '../../theme';
import { useCopyPrice } from './useCopyPrice';

// Above this many characters in the three figures, they need a smaller size.
const MAX_FULL_SIZE_LENGTH = 24;
const FIGURE_MAX_FONT_SCALE = 1.3;

function PriceFigure({
  name,
  label,
  amount,
  currency,
  isMain,
  isCompact,
  menuActions,
}) {
  const { t, format } = useTextContext();
  const copyPrice = useCopyPrice();
  const price = format.formatMoney(amount, currency);
  const copyTitle = t(`build.copy.${name}`);
  const copyFigure = () => copyPrice(amount, currency);
  const sizeStyles = isCompact ? compactSizes : regularSizes;
  return (
    <ContextMenu
      actions={[{ title: copyTitle, onPress: copyFigure }, ...menuActions]}
    >
      <View style={isMain && styles.mainFigure}>
        <AppText
          variant="label"
          color={isMain ? 'footerAccent' : 'onFooterSecondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={FIGURE_MAX_FONT_SCALE}
        >
          {label}
        </AppText>
        <Touchable
          aria-label={`${copyTitle}, ${price}`}
          onPress={copyFigure}
          style={isMain ? styles.mainTarget : styles.target}
        >
          <AppText
            variant="display"
            color="onFooter"
            maxFontSizeMultiplier={FIGURE_MAX_FONT_SCALE}
            style={isMain ? sizeStyles.main : sizeStyles.secondary}
          >
            {price}
          </AppText>
        </Touchable>
      </View>
    </ContextMenu>
  );
}

function describeOutlet(result, outlet, text) {
  if (outlet === 'list') {
    const multiple = text.format.formatNumber(result.list.multiple);
    return `${text.t('common.list')} · ${multiple}×`;
  }
  const tier = describeTier({ ...result.tiers[0], name: '' }, text);
  return `${text.t('common.shelf')} · ${tier}`;
}

/** The case, bottle and shelf (or list) prices. A tap copies one. */
export function PriceFigures({ result, outlet, menuActions = [] }) {
  const text = useTextContext();
  const { casePrice, bottlePrice, outletPrice, currency } = result;
  const textLength = [casePrice, bottlePrice, outletPrice]
    .map(amount => text.format.formatMoney(amount, currency))
    .join('').length;
  const figureProps = {
    menuActions,
    currency,
    isCompact: textLength > MAX_FULL_SIZE_LENGTH,
  };
  return (
    <View style={styles.row}>
      <View style={styles.tradePrices}>
        <PriceFigure
          name="case"
          label={text.t('common.case')}
          amount={casePrice}
          {...figureProps}
        />
        <PriceFigure
          name="bottle"
          label={text.t('common.bottle')}
          amount={bottlePrice}
          {...figureProps}
        />
      </View>
      <View style={styles.outletPrice}>
        <PriceFigure
          name={outlet}
          label={describeOutlet(result, outlet, text)}
          amount={outletPrice}
          isMain
          {...figureProps}
        />
      </View>
      <View style={styles.badge}>
        <RateBadge badge={result.badge} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // When the figures need two lines, the main one takes the first.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'flex-start',
    columnGap: spacing.md,
    minHeight: 58,
  },
  tradePrices: { flexDirection: 'row', flexGrow: 1, columnGap: spacing.xl },
  outletPrice: { flexGrow: 1, alignItems: 'flex-end' },
  // Each target extends up over its label, to reach 44 pt.
  target: { justifyContent: 'flex-end', marginTop: -19 },
  mainTarget: { justifyContent: 'flex-end', marginTop: -9 },
  mainFigure: { alignItems: 'flex-end' },
  badge: { position: 'absolute', top: -1, left: 0, pointerEvents: 'none' },
});

const regularSizes = StyleSheet.create({
  main: { fontSize: 30 },
  secondary: { fontSize: 18, letterSpacing: 0, paddingBottom: 3 },
});

const compactSizes = StyleSheet.create({
  main: { fontSize: 23 },
  secondary: { fontSize: 15, letterSpacing: 0, paddingBottom: 2 },
});
