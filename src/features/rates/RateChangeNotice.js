import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components';
import {
  describeSchedule,
  getMarketName,
  listMarketScheduleIds,
} from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { useAppStore } from '../../stores/AppContext';

const MAX_LISTED_MARKET_COUNT = 4;

function listAffectedMarkets({ markets, rateSet, changedRateIds }) {
  const changedSchedules = rateSet.schedules.filter(({ id }) =>
    changedRateIds.includes(id),
  );
  if (changedSchedules.length === 0) {
    return [];
  }
  return markets
    .map(market => {
      const usedIds = listMarketScheduleIds(market, rateSet);
      const schedules = changedSchedules.filter(({ id }) =>
        usedIds.includes(id),
      );
      return { market, schedules };
    })
    .filter(({ schedules }) => schedules.length > 0);
}

function describeChanges(affectedMarkets, text) {
  const lines = affectedMarkets
    .slice(0, MAX_LISTED_MARKET_COUNT)
    .map(({ market, schedules }) => {
      const names = schedules.map(schedule => describeSchedule(schedule, text));
      return `${getMarketName(market, text)}: ${names.join(', ')}`;
    });
  const count = affectedMarkets.length - lines.length;
  if (count > 0) {
    lines.push(text.t('rates.change.moreMarkets', { count }));
  }
  return lines.join('\n');
}

/** Names the rates of saved markets that a download changed, until dismissed. */
export function RateChangeNotice() {
  const text = useTextContext();
  const navigation = useNavigation();
  const markets = useAppStore('markets', state => state.markets);
  const { rateSet, changedRateIds, dismissRateChanges } = useAppStore(
    'rates',
    state => state,
  );
  const affectedMarkets = listAffectedMarkets({
    markets,
    rateSet,
    changedRateIds,
  });
  if (affectedMarkets.length === 0) {
    return null;
  }
  const marketId = affectedMarkets[0].market.id;
  return (
    <Notice
      tone="accent"
      icon="update"
      title={text.t('rates.change.title')}
      message={describeChanges(affectedMarkets, text)}
      action={{
        label: text.t('rates.change.review'),
        onPress: () => navigation.navigate('Rates', { marketId }),
      }}
      onDismiss={dismissRateChanges}
    />
  );
}
