import { ListRow, RateBadge } from '../../components';
import { useTextContext } from '../../i18n';
import { describeOutletPrices } from './describeOutletPrices';
import { useCopyPrice } from './useCopyPrice';

/** A row for each tier, list and glass price. A tap copies one. */
export function OutletPriceRows({ build, result }) {
  const text = useTextContext();
  const copyPrice = useCopyPrice();
  return describeOutletPrices(result, build, text).map(row => (
    <ListRow
      key={row.key}
      title={row.title}
      caption={row.caption}
      badge={<RateBadge badge={row.badge} />}
      value={text.format.formatMoney(row.price, result.currency)}
      onPress={() => copyPrice(row.price, result.currency)}
    />
  ));
}
