import { useTranslation } from 'react-i18next';
import { Button, MessageView, Screen, showTab } from '../components';
import { RatePicker } from '../features/rates/RatePicker';
import { useAppStore } from '../stores/AppContext';

export function RatesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const buildMarketId = useAppStore('build', state => state.market?.id);
  const marketId = route.params?.marketId ?? buildMarketId;
  const market = useAppStore('markets', state =>
    state.markets.find(({ id }) => id === marketId),
  );

  if (market) {
    return <RatePicker key={market.id} savedMarket={market} />;
  }
  return (
    <Screen title={t('rates.title')}>
      <MessageView
        icon="bank-outline"
        title={t('rates.noMarket.title')}
        message={t('rates.noMarket.message')}
      >
        <Button
          label={t('rates.noMarket.action')}
          onPress={() => showTab(navigation, 'Markets')}
        />
      </MessageView>
    </Screen>
  );
}
