import { Button, Card, ListRow } from '../../components';
import { describeExchangeRateSource } from '../../domain/pricing';
import { useTextContext } from '../../i18n';

const RATE_DECIMALS = { minDecimals: 4, maxDecimals: 8 };

/** Lists the rate behind each conversion, with its source and date. */
export function ExchangeRatesCard({ pairs, rates }) {
  const text = useTextContext();
  const { t, format } = text;
  return (
    <Card
      icon="swap-horizontal"
      title={t('compare.exchangeRates')}
      isList
      accessory={
        <Button
          label={t('exchangeRates.daily')}
          aria-label={t('compare.updateRates')}
          icon="refresh"
          variant="secondary"
          isCompact
          isLoading={rates.isFetching}
          onPress={() => rates.fetchRates(pairs)}
        />
      }
    >
      {pairs.map(pair => (
        <ListRow
          key={pair.to}
          title={t('exchangeRates.label', { from: pair.from, to: pair.to })}
          caption={
            pair.rate === null
              ? t('compare.enterRateByHand')
              : describeExchangeRateSource(pair, text)
          }
          value={pair.rate && format.formatNumber(pair.rate, RATE_DECIMALS)}
          hasChevron
          onPress={() => rates.requestRate(pair)}
        />
      ))}
    </Card>
  );
}
