import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Chip, OptionSheet } from '../../../components';
import {
  describeConversion,
  getConversion,
  getMarketName,
  isUsableRate,
} from '../../../domain/pricing';
import { useTextContext } from '../../../i18n';
import { useAppStore } from '../../../stores/AppContext';
import { spacing } from '../../../theme';

export function ListToolbar({
  market,
  terms,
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
    <View style={styles.row}>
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
      {terms.buyCurrency !== market.currency && isUsableRate(terms.fxRate) && (
        <AppText variant="caption" color="secondaryText">
          {describeConversion(getConversion(terms), text)}
        </AppText>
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
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  marketButton: { maxWidth: '100%' },
});
