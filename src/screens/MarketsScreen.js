import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  IconButton,
  ListRow,
  MessageView,
  Screen,
} from '../components';
import { HiddenMarketsNotice } from '../features/markets/HiddenMarketsNotice';
import { MarketList } from '../features/markets/MarketList';
import { useMarketActions } from '../features/markets/useMarketActions';
import { ProBadge } from '../features/pro';
import { useAppStore } from '../stores/AppContext';

export function MarketsScreen() {
  const { t } = useTranslation();
  const { createMarket, compareMarkets } = useMarketActions();
  const marketCount = useAppStore(
    'markets',
    state => state.markets.length + state.hiddenCount,
  );

  if (marketCount === 0) {
    return (
      <Screen title={t('tabs.Markets')}>
        <MessageView
          icon="map-marker-plus-outline"
          title={t('markets.emptyTitle')}
          message={t('markets.emptyMessage')}
        >
          <Button
            label={t('markets.new')}
            icon="plus"
            onPress={() => createMarket()}
          />
        </MessageView>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('tabs.Markets')}
      subtitle={t('markets.count', { count: marketCount })}
      actions={
        <IconButton
          icon="plus"
          variant="accent"
          label={t('markets.new')}
          onPress={() => createMarket()}
        />
      }
    >
      <MarketList />
      <HiddenMarketsNotice />
      <Card isList>
        <ListRow
          icon="compare-horizontal"
          title={t('markets.compareTitle')}
          caption={t('markets.compareCaption')}
          badge={<ProBadge />}
          hasChevron
          hasDivider={false}
          onPress={compareMarkets}
        />
      </Card>
    </Screen>
  );
}
