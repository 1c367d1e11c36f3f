import { StyleSheet } from 'react-native';
import { AppText, Card, ReorderableList } from '../../components';
import { getMarketName } from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { useAppStore } from '../../stores/AppContext';
import { spacing } from '../../theme';
import { describePricedBuild } from './describeMarket';
import { MarketRow } from './MarketRow';
import { useMarketPrices } from './useMarketPrices';

export function MarketList() {
  const text = useTextContext();
  const rows = useMarketPrices();
  const moveMarket = useAppStore('markets', state => state.moveMarket);
  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <AppText variant="caption" color="secondaryText" style={styles.heading}>
        {describePricedBuild(rows[0].build, text)}
      </AppText>
      <Card isList style={styles.card}>
        <ReorderableList
          items={rows.map(row => ({ ...row, id: row.market.id }))}
          getName={row => getMarketName(row.market, text)}
          onMove={moveMarket}
          renderItem={({ item, index, handle }) => (
            <MarketRow
              row={item}
              hasDivider={index > 0}
              handle={rows.length > 1 && handle}
            />
          )}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs },
  card: { paddingHorizontal: spacing.xs },
});
