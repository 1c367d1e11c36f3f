import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageView, Screen } from '../components';
import { MarketEditor } from '../features/markets/editor/MarketEditor';
import { useStores } from '../stores/AppContext';

export function MarketEditorScreen({ route }) {
  const { t } = useTranslation();
  const stores = useStores();
  const { marketId } = route.params;
  // Read once, so that the editor stays open if sync deletes the market.
  const initialMarket = useMemo(
    () => stores.markets.getState().markets.find(({ id }) => id === marketId),
    [stores, marketId],
  );

  if (!initialMarket) {
    return (
      <Screen title={t('markets.edit')}>
        <MessageView
          icon="map-marker-off-outline"
          title={t('marketEditor.notFoundTitle')}
          message={t('marketEditor.notFoundMessage')}
        />
      </Screen>
    );
  }
  return <MarketEditor key={marketId} initialMarket={initialMarket} />;
}
