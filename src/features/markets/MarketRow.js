import { View } from 'react-native';
import {
  AppText,
  ContextMenu,
  Icon,
  RateBadge,
  Touchable,
} from '../../components';
import { useTextContext } from '../../i18n';
import { useAppStore } from '../../stores/AppContext';
import { createStylesHook, spacing, useLayout } from '../../theme';
import { ProBadge } from '../pro';
import { describeMarketPrice } from './describeMarket';
import { useMarketActions } from './useMarketActions';

function PriceColumn({ label, price, isMain }) {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      <AppText variant={isMain ? 'figure' : 'body'}>{price}</AppText>
    </View>
  );
}

function MarketPrices({ result, outlet }) {
  const { t, format } = useTextContext();
  const styles = useStyles();
  const { isWide } = useLayout();
  const [casePrice, bottlePrice, outletPrice] = [
    result.casePrice,
    result.bottlePrice,
    result.outletPrice,
  ].map(amount => format.formatMoney(amount, result.currency));

  if (!isWide) {
    return (
      <View style={styles.compactColumn}>
        <AppText variant="figure" style={styles.price}>
          {outletPrice}
        </AppText>
        <RateBadge badge={result.badge} />
      </View>
    );
  }
  return (
    <>
      <RateBadge badge={result.badge} />
      <PriceColumn label={t('common.case')} price={casePrice} />
      <PriceColumn label={t('common.bottle')} price={bottlePrice} />
      <PriceColumn
        label={t(outlet === 'list' ? 'common.list' : 'common.shelf')}
        price={outletPrice}
        isMain
      />
    </>
  );
}

/** A row of useMarketPrices: its radio reprices the build, its body edits. */
export function MarketRow({ row, hasDivider, handle }) {
  const text = useTextContext();
  const { t } = text;
  const styles = useStyles();
  const { editMarket, getMenuActions } = useMarketActions();
  const selectMarket = useAppStore('build', state => state.selectMarket);
  const { market, build, result, isCurrent } = row;
  const { name, caption } = describeMarketPrice(row, text);

  return (
    <View style={[styles.row, hasDivider && styles.divider]}>
      <Touchable
        role="radio"
        aria-label={t('markets.priceIn', { name })}
        aria-checked={isCurrent}
        onPress={() => selectMarket(market.id)}
        style={styles.radio}
      >
        <Icon
          name={isCurrent ? 'check-circle' : 'circle-outline'}
          size={22}
          color={isCurrent ? 'accentText' : 'secondaryText'}
        />
      </Touchable>
      <View style={styles.fill}>
        <ContextMenu actions={getMenuActions(market)}>
          <Touchable
            accessibilityHint={t('markets.edit')}
            onPress={() => editMarket(market)}
            style={styles.content}
          >
            <View style={styles.body}>
              <AppText
                variant="strong"
                color={isCurrent ? 'accentText' : 'text'}
              >
                {name}
              </AppText>
              <AppText variant="caption" color="secondaryText">
                {caption}
              </AppText>
            </View>
            {result.needsPro && <ProBadge />}
            {result.ok && (
              <MarketPrices result={result} outlet={build.outlet} />
            )}
            {!handle && (
              <View style={styles.chevron}>
                <Icon name="chevron-right" color="secondaryText" />
              </View>
            )}
          </Touchable>
        </ContextMenu>
      </View>
      {handle}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  radio: { alignItems: 'center', justifyContent: 'center' },
  fill: { flex: 1 },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingVertical: spacing.md,
  },
  body: { flexGrow: 1, flexBasis: 110, gap: 2 },
  chevron: { marginRight: 10 },
  price: { fontSize: 16 },
  compactColumn: { alignItems: 'flex-end', gap: 2 },
  column: { alignItems: 'flex-end', gap: 2, minWidth: 104 },
}));
