import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { AppText, Button, ListRow, Notice, Sheet } from '../../../components';
import { findExchangeRate, getProductName } from '../../../domain/pricing';
import { useTextContext } from '../../../i18n';
import { useAppStore } from '../../../stores/AppContext';
import { ExchangeRateSheet } from '../../exchangeRates/ExchangeRateSheet';
import { useExchangeRateRequests } from '../../exchangeRates/useExchangeRateRequests';
import { describeMissingPrice } from '../../markets/describeMarket';
import { describeUnpricedCount } from './sheetWarnings';

const MAX_LISTED_COUNT = 30;

/** Returns the currency pairs that the products need and that have no rate yet. */
function listMissingPairs(products, market, exchangeRates) {
  const currencies = products
    .filter(({ result }) => result.errors[0].field === 'fxRate')
    .map(({ build }) => build.buyCurrency);
  return [...new Set(currencies)]
    .filter(from => !findExchangeRate(exchangeRates, from, market.currency))
    .map(from => ({ from, to: market.currency, rate: null }));
}

/** Fetches the missing rates, and asks for one when it cannot be fetched. */
function FetchRatesButton({ products, market }) {
  const { t } = useTextContext();
  const rates = useExchangeRateRequests();
  const exchangeRates = useAppStore(
    'exchangeRates',
    state => state.exchangeRates,
  );
  const pairs = listMissingPairs(products, market, exchangeRates);
  return (
    <>
      {pairs.length > 0 && (
        <Button
          icon="refresh"
          label={t('documents.sheet.fetchRates')}
          isLoading={rates.isFetching}
          onPress={() => rates.fetchRates(pairs)}
        />
      )}
      <ExchangeRateSheet
        request={rates.request}
        onSave={rates.saveRate}
        onClose={rates.cancelRequest}
      />
    </>
  );
}

function UnpricedList({ products, market }) {
  const text = useTextContext();
  const otherCount = products.length - MAX_LISTED_COUNT;
  return (
    <View>
      {products
        .slice(0, MAX_LISTED_COUNT)
        .map(({ source, itemId, build, result }) => (
          <ListRow
            key={`${source.id}.${itemId}`}
            title={getProductName(build, text)}
            caption={describeMissingPrice({ market, build, result }, text)}
          />
        ))}
      {otherCount > 0 && (
        <AppText variant="caption" color="secondaryText">
          {text.t('documents.sheet.otherProducts', {
            total: text.format.formatNumber(otherCount),
          })}
        </AppText>
      )}
    </View>
  );
}

function UnpricedProducts({ products, market, selection }) {
  const text = useTextContext();
  const { t } = text;
  const [isOpen, setIsOpen] = useState(false);
  const title = describeUnpricedCount(products.length, text);

  function removeProducts() {
    setIsOpen(false);
    selection.deselectItems(products);
  }

  return (
    <>
      <Notice
        tone="warning"
        title={title}
        message={t('documents.sheet.unpricedMessage')}
        action={{
          label: t('documents.sheet.review'),
          onPress: () => setIsOpen(true),
        }}
      />
      <Sheet
        isOpen={isOpen}
        title={title}
        onClose={() => setIsOpen(false)}
        footer={
          <>
            <FetchRatesButton products={products} market={market} />
            <Button
              variant="neutral"
              label={t('documents.sheet.removeUnpriced')}
              onPress={removeProducts}
            />
          </>
        }
      >
        <UnpricedList products={products} market={market} />
      </Sheet>
    </>
  );
}

/** Names the selected products that have no price in the market, and offers recovery actions. */
export function UnpricedNotice({
  form: { pricedProducts, market, selection },
}) {
  const products = useMemo(
    () => pricedProducts.filter(({ result }) => !result.ok),
    [pricedProducts],
  );
  return products.length > 0 ? (
    <UnpricedProducts
      products={products}
      market={market}
      selection={selection}
    />
  ) : null;
}
