import { useState } from 'react';
import { Button, Card, FigureTable, RateBadge } from '../../components';
import { useTextContext } from '../../i18n';
import { formatPrices, listPriceLabels } from '../build/describeBuild';
import { describeMarketPrice } from '../markets/describeMarket';
import { useMarketActions } from '../markets/useMarketActions';
import { RateDetailsSheet } from '../rates/RateDetailsSheet';
import { getCurrencyPair } from './currencyPairs';

export function ComparisonTable({ rows, outlet, rates }) {
  const text = useTextContext();
  const { t, format } = text;
  const { priceInMarket } = useMarketActions();
  const [missingRate, setMissingRate] = useState(null);
  const missingRateRow = rows.find(
    ({ market }) => market.id === missingRate?.marketId,
  );

  function describeOutcome(row, name) {
    const { market, result } = row;
    const pair = getCurrencyPair(row);
    if (result.ok) {
      return {
        badge: <RateBadge badge={result.badge} />,
        figures: formatPrices(result, result.currency, format),
      };
    }
    if (pair?.rate === null) {
      return {
        caption: t('compare.noExchangeRate', { currency: market.currency }),
        onPress: () => rates.requestRate(pair),
        trailing: (
          <Button
            label={t('compare.getRate')}
            aria-label={`${t('compare.getRate')}: ${name}`}
            icon="refresh"
            variant="secondary"
            isCompact
            isLoading={rates.isFetching}
            onPress={() => rates.fetchRates([pair])}
          />
        ),
      };
    }
    const [error] = result.errors;
    return {
      trailing: error?.field === 'rate' && (
        <Button
          label={t('build.enterRate')}
          aria-label={`${t('build.enterRate')}: ${name}`}
          variant="secondary"
          isCompact
          onPress={() =>
            setMissingRate({ marketId: market.id, rateId: error.params.rateId })
          }
        />
      ),
    };
  }

  function createTableRow(row) {
    const { name, caption } = describeMarketPrice(row, text);
    return {
      key: row.market.id,
      title: name,
      caption,
      isCurrent: row.isCurrent,
      onPress: () => priceInMarket(row.market),
      ...describeOutcome(row, name),
    };
  }

  return (
    <Card isList>
      <FigureTable
        titleLabel={t('compare.market')}
        labels={listPriceLabels(outlet, t)}
        rows={rows.map(createTableRow)}
      />
      {missingRateRow && (
        <RateDetailsSheet
          market={missingRateRow.market}
          build={missingRateRow.build}
          rateId={missingRate.rateId}
          onClose={() => setMissingRate(null)}
        />
      )}
    </Card>
  );
}
