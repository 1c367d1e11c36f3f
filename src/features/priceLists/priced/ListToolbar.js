import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Chip,
  IconButton,
  OptionSheet,
  SearchInput,
} from '../../../components';
import { SORT_ORDERS } from '../../../domain/priceList';
import { getMarketName } from '../../../domain/pricing';
import { useTextContext } from '../../../i18n';
import { useAppStore } from '../../../stores/AppContext';
import { spacing } from '../../../theme';

export function SearchBar({ view, onChange }) {
  const { t } = useTextContext();
  const [isSorting, setIsSorting] = useState(false);
  return (
    <View style={styles.row}>
      <View style={styles.search}>
        <SearchInput
          label={t('priceLists.search')}
          value={view.query}
          onChange={query => onChange({ query })}
        />
      </View>
      <IconButton
        icon="sort"
        variant={view.sortOrder === 'file' ? 'neutral' : 'accent'}
        label={t('priceLists.sort')}
        onPress={() => setIsSorting(true)}
      />
      <OptionSheet
        isOpen={isSorting}
        title={t('priceLists.sort')}
        options={SORT_ORDERS.map(value => ({
          value,
          label: t(`priceLists.sortOrders.${value}`),
        }))}
        value={view.sortOrder}
        onChange={sortOrder => onChange({ sortOrder })}
        onClose={() => setIsSorting(false)}
      />
    </View>
  );
}

export function ListToolbar({
  market,
  errorCount,
  showsErrorsOnly,
  onEditTerms,
  onSelectMarket,
  onToggleErrors,
}) {
  const text = useTextContext();
  const { t } = text;
  const markets = useAppStore('markets', state => state.markets);
  const [isChoosingMarket, setIsChoosingMarket] = useState(false);
  const marketName = getMarketName(market, text);
  return (
    <View style={[styles.row, styles.wrapping]}>
      <Button
        label={marketName}
        aria-label={t('priceLists.changeMarket', { market: marketName })}
        icon="map-marker"
        variant="secondary"
        isCompact
        style={styles.marketButton}
        onPress={() => setIsChoosingMarket(true)}
      />
      <Button
        label={t('priceLists.terms.title')}
        icon="tune-variant"
        variant="secondary"
        isCompact
        onPress={onEditTerms}
      />
      {errorCount > 0 && (
        <Chip
          label={t('priceLists.errorCount', { count: errorCount })}
          isSelected={showsErrorsOnly}
          onPress={onToggleErrors}
        />
      )}
      <OptionSheet
        isOpen={isChoosingMarket}
        title={t('priceLists.reprice')}
        options={markets.map(other => ({
          value: other.id,
          label: getMarketName(other, text),
          caption: other.currency,
        }))}
        value={market.id}
        onChange={marketId =>
          onSelectMarket(markets.find(({ id }) => id === marketId))
        }
        onClose={() => setIsChoosingMarket(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  search: { flex: 1 },
  marketButton: { maxWidth: '100%' },
});
