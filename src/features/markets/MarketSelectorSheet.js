import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Icon,
  OptionRow,
  RateBadge,
  Sheet,
  Touchable,
} from '../../components';
import { useTextContext } from '../../i18n';
import { useAppStore, useStores } from '../../stores/AppContext';
import { createStylesHook, radii, spacing } from '../../theme';
import { usePro } from '../pro';
import { describeMarketPrice, describePricedBuild } from './describeMarket';
import { HiddenMarketsNotice } from './HiddenMarketsNotice';
import { useMarketActions } from './useMarketActions';
import { useMarketPrices } from './useMarketPrices';

function MarketOption({ row, onSelect }) {
  const { name, caption, price } = describeMarketPrice(row, useTextContext());
  return (
    <OptionRow
      aria-label={undefined}
      label={name}
      caption={caption}
      badge={
        price && (
          <View style={[styles.price, !row.isCurrent && styles.uncheckedPrice]}>
            <AppText variant="figure">{price}</AppText>
            <RateBadge badge={row.result.badge} />
          </View>
        )
      }
      isSelected={row.isCurrent}
      onPress={onSelect}
    />
  );
}

function MarketOptions({ onClose }) {
  const text = useTextContext();
  const rows = useMarketPrices();
  const build = useAppStore('build', state => state.build);
  const selectMarket = useAppStore('build', state => state.selectMarket);
  return (
    <>
      <AppText variant="caption" color="secondaryText">
        {describePricedBuild(build, text)}
      </AppText>
      <View role="radiogroup" aria-label={text.t('tabs.Markets')}>
        {rows.map(row => (
          <MarketOption
            key={row.market.id}
            row={row}
            onSelect={() => {
              onClose();
              selectMarket(row.market.id);
            }}
          />
        ))}
      </View>
      <HiddenMarketsNotice />
    </>
  );
}

function ActionTile({ icon, label, isLocked, onPress }) {
  const { t } = useTranslation();
  const tileStyles = useTileStyles();
  return (
    <Touchable onPress={onPress} style={tileStyles.tile}>
      <View style={styles.tileIcon}>
        <Icon name={icon} color="accentText" />
        {isLocked && (
          <AppText variant="label" color="accentText">
            {t('pro.badge')}
          </AppText>
        )}
      </View>
      <AppText variant="action" color="accentText" style={styles.tileLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

function SelectorActions({ onClose }) {
  const { t } = useTranslation();
  const { isPro } = usePro();
  const stores = useStores();
  const { createMarket, editMarket, compareMarkets } = useMarketActions();
  const closeAndRun = runAction => () => {
    onClose();
    runAction();
  };
  return (
    <View style={styles.actions}>
      <ActionTile
        icon="pencil-outline"
        label={t('markets.edit')}
        onPress={closeAndRun(() => editMarket(stores.build.getState().market))}
      />
      <ActionTile
        icon="plus"
        label={t('markets.new')}
        isLocked={!isPro}
        onPress={closeAndRun(() => createMarket({ shouldSelect: true }))}
      />
      <ActionTile
        icon="compare-horizontal"
        label={t('markets.compare')}
        isLocked={!isPro}
        onPress={closeAndRun(compareMarkets)}
      />
    </View>
  );
}

/** Shows the current build's price in each market. A tap reprices it there. */
export function MarketSelectorSheet({ isOpen, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      title={t('markets.selectorTitle')}
      footer={<SelectorActions onClose={onClose} />}
      onClose={onClose}
    >
      <MarketOptions onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  price: { alignItems: 'flex-end', gap: 2 },
  // The width of OptionRow's check mark, so that all prices align.
  uncheckedPrice: { marginRight: 20 + spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm },
  tileIcon: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  tileLabel: { textAlign: 'center' },
});

const useTileStyles = createStylesHook(colors => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.tint,
  },
}));
