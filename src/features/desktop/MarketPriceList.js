import { View } from 'react-native';
import { Button, ContextMenu, OptionRow } from '../../components';
import { useTextContext } from '../../i18n';
import { useAppStore } from '../../stores/AppContext';
import { describeMarketPrice } from '../markets/describeMarket';
import { useMarketActions } from '../markets/useMarketActions';
import { useMarketPrices } from '../markets/useMarketPrices';
import { describeBadge } from '../../domain/pricing';

/** The current build's price in each market. A click reprices it there. */
export function MarketPriceList() {
  const text = useTextContext();
  const rows = useMarketPrices();
  const selectMarket = useAppStore('build', state => state.selectMarket);
  const { createMarket, getMenuActions } = useMarketActions();
  return (
    <>
      <View role="radiogroup" aria-label={text.t('tabs.Markets')}>
        {rows.map(row => {
          const { name, caption, price } = describeMarketPrice(row, text);
          const { badge } = row.result;
          return (
            <ContextMenu
              key={row.market.id}
              actions={getMenuActions(row.market)}
            >
              <OptionRow
                label={name}
                caption={
                  badge ? `${caption} · ${describeBadge(badge, text)}` : caption
                }
                detail={price}
                isSelected={row.isCurrent}
                onPress={() => selectMarket(row.market.id)}
              />
            </ContextMenu>
          );
        })}
      </View>
      <Button
        label={text.t('markets.new')}
        icon="plus"
        variant="plain"
        onPress={() => createMarket({ shouldSelect: true })}
      />
    </>
  );
}
