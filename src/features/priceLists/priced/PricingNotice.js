import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Notice } from '../../../components';
import { createListBuild } from '../../../domain/priceList';
import { describeErrorWithField } from '../../../domain/pricing';
import { useTextContext } from '../../../i18n';
import { RateDetailsSheet } from '../../rates/RateDetailsSheet';

/** Says why the first valid row without a price has none, and offers a recovery action. */
export function PricingNotice({ entries, market, terms, onEditTerms }) {
  const text = useTextContext();
  const { t } = text;
  const navigation = useNavigation();
  const [rateEntry, setRateEntry] = useState(null);
  const failures = useMemo(
    () => entries.filter(({ result }) => result?.ok === false),
    [entries],
  );
  const [error] = failures[0]?.result.errors ?? [];

  function getRecoveryAction() {
    if (error.field === 'rate') {
      const build = createListBuild(terms, failures[0].row);
      return {
        label: t('build.enterRate'),
        onPress: () => setRateEntry({ rateId: error.params.rateId, build }),
      };
    }
    if (error.field.startsWith('market.')) {
      return {
        label: t('build.editMarket'),
        onPress: () =>
          navigation.navigate('MarketEditor', { marketId: market.id }),
      };
    }
    return { label: t('priceLists.terms.change'), onPress: onEditTerms };
  }

  return (
    <>
      {error && (
        <Notice
          tone="warning"
          title={t('priceLists.unpricedCount', { count: failures.length })}
          message={describeErrorWithField(error, text)}
          action={getRecoveryAction()}
        />
      )}
      {rateEntry && (
        <RateDetailsSheet
          {...rateEntry}
          market={market}
          onClose={() => setRateEntry(null)}
        />
      )}
    </>
  );
}
