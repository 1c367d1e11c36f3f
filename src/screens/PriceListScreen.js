import { Screen } from '../components';
import { NoMarketView } from '../features/build/NoMarketView';
import { PricedList } from '../features/priceLists/priced/PricedList';
import { usePricedList } from '../features/priceLists/usePricedList';
import { ProLockedView, usePro } from '../features/pro';

export function PriceListScreen({ route }) {
  const { isPro } = usePro();
  const pricedList = usePricedList(route.params.listId);
  const { list, market, terms } = pricedList;

  if (terms) {
    return <PricedList {...pricedList} />;
  }
  // `list` is undefined while the screen closes after a deletion.
  return (
    <Screen title={list?.name}>
      {!isPro && <ProLockedView feature="priceLists" />}
      {isPro && !market && <NoMarketView />}
    </Screen>
  );
}
