import { useMemo, useState } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Button,
  ListRow,
  Notice,
  Sheet,
  showToast,
} from '../../../components';
import { getProductName } from '../../../domain/exports';
import { useTextContext } from '../../../i18n';
import { useExchangeRateFetch } from '../../exchangeRates/useExchangeRateFetch';
import { describeMissingPrice } from '../../markets/describeMarket';
import { describeUnpricedCount } from './sheetWarnings';

const MAX_LISTED_COUNT = 30;

function listMissingPairs(products, market) {
  const currencies = products
    .filter(({ result }) => result.errors[0].field === 'fxRate')
    .map(({ build }) => build.buyCurrency);
  return [...new Set(currencies)].map(from => ({ from, to: market.currency }));
}

function FetchRatesButton({ pairs }) {
  const { t } = useTextContext();
  const { fetchExchangeRates, isFetching } = useExchangeRateFetch();

  async function fetchRates() {
    const { ok, unpublishedCurrencies } = await fetchExchangeRates(pairs);
    if (!ok) {
      showToast({ message: t('documents.sheet.ratesOffline'), isError: true });
    } else if (unpublishedCurrencies.length > 0) {
      const currency = unpublishedCurrencies.join(', ');
      showToast({
        message: t('exchangeRates.unpublished', { currency }),
        isError: true,
      });
    }
  }

  return (
    <Button
      icon="refresh"
      label={t('documents.sheet.fetchRates')}
      isLoading={isFetching}
      onPress={fetchRates}
    />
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

/** Names the selected products that have no price in the market, and offers remedies. */
export function UnpricedNotice({
  form: { pricedProducts, market, selection },
}) {
  const text = useTextContext();
  const { t } = text;
  const [isOpen, setIsOpen] = useState(false);
  const products = useMemo(
    () => pricedProducts.filter(({ result }) => !result.ok),
    [pricedProducts],
  );
  if (products.length === 0) {
    return null;
  }
  const title = describeUnpricedCount(products.length, text);
  const pairs = isOpen ? listMissingPairs(products, market) : [];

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
            {pairs.length > 0 && <FetchRatesButton pairs={pairs} />}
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
