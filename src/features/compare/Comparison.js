import { useState } from 'react';
import {
  Button,
  Card,
  Columns,
  IconButton,
  OriginInput,
  Screen,
} from '../../components';
import { validateBuild } from '../../domain/pricing';
import { joinDetails } from '../../domain/text';
import { useTextContext } from '../../i18n';
import { useAppStore } from '../../stores/AppContext';
import { NoPriceView } from '../build/NoPriceView';
import { ComparisonExportSheet } from '../documents/ComparisonExportSheet';
import { ExchangeRatesCard } from '../exchangeRates/ExchangeRatesCard';
import { ExchangeRateSheet } from '../exchangeRates/ExchangeRateSheet';
import { useExchangeRateRequests } from '../exchangeRates/useExchangeRateRequests';
import { useMarketActions } from '../markets/useMarketActions';
import { useMarketPrices } from '../markets/useMarketPrices';
import { ComparisonNotes } from './ComparisonNotes';
import { ComparisonTable } from './ComparisonTable';
import { listCurrencyPairs } from './currencyPairs';

// An error in one of these fields leaves the build without a price anywhere.
const PRODUCT_FIELDS = ['price', 'units', 'sizeMl', 'abv', 'originCountry'];

export function Comparison() {
  const { t, format } = useTextContext();
  const rows = useMarketPrices();
  const rates = useExchangeRateRequests();
  const { createMarket } = useMarketActions();
  const { build, market } = useAppStore('pricing').input;
  const updateBuild = useAppStore('build', state => state.updateBuild);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const errors = validateBuild(build, market).filter(({ field }) =>
    PRODUCT_FIELDS.includes(field),
  );

  if (errors.length > 0) {
    return (
      <Screen title={t('compare.title')}>
        <NoPriceView icon="compare-horizontal" result={{ errors }} />
      </Screen>
    );
  }

  const pairs = listCurrencyPairs(rows);
  const exportProps = {
    isDisabled: !rows.some(row => row.result.ok),
    onPress: () => setIsExportOpen(true),
  };
  return (
    <Screen
      title={t('compare.title')}
      subtitle={joinDetails([
        build.productName.trim(),
        format.formatPack(build),
      ])}
      isFullWidth
      actions={
        <IconButton
          icon="export-variant"
          variant="accent"
          label={t('compare.share')}
          {...exportProps}
        />
      }
      footer={
        <Button
          label={t('compare.export')}
          icon="export-variant"
          {...exportProps}
        />
      }
    >
      {rows.some(row => row.build.statesideCurrency) && (
        <Card>
          <OriginInput
            value={build.originCountry}
            hint={t('compare.originHint')}
            onChange={originCountry => updateBuild({ originCountry })}
          />
        </Card>
      )}
      <ComparisonTable rows={rows} outlet={build.outlet} rates={rates} />
      {rows.length === 1 && (
        <Button
          label={t('compare.addMarket')}
          icon="plus"
          variant="secondary"
          onPress={() => createMarket({ shouldSelect: false })}
        />
      )}
      <Columns>
        <ComparisonNotes rows={rows} outlet={build.outlet} />
        {pairs.length > 0 && <ExchangeRatesCard pairs={pairs} rates={rates} />}
      </Columns>
      <ExchangeRateSheet
        request={rates.request}
        onSave={rates.saveRate}
        onClose={rates.cancelRequest}
      />
      <ComparisonExportSheet
        isOpen={isExportOpen}
        rows={rows}
        onClose={() => setIsExportOpen(false)}
      />
    </Screen>
  );
}
