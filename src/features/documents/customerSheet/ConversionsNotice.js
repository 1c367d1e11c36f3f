import { useMemo } from 'react';
import { Notice } from '../../../components';
import { describeConversion, getConversion } from '../../../domain/pricing';
import { useTextContext } from '../../../i18n';

/** Returns each distinct conversion behind the priced products. */
function listConversions(pricedProducts) {
  const entries = pricedProducts
    .filter(
      ({ build, result }) =>
        result.ok && build.buyCurrency !== build.marketCurrency,
    )
    .map(({ build }) => getConversion(build))
    .map(conversion => [Object.values(conversion).join(), conversion]);
  return [...new Map(entries).values()];
}

/** Shows the user the exchange rates that the sheet itself must not show. */
export function ConversionsNotice({ pricedProducts }) {
  const text = useTextContext();
  const conversions = useMemo(
    () => listConversions(pricedProducts),
    [pricedProducts],
  );
  const lines = conversions.map(conversion =>
    describeConversion(conversion, text),
  );
  return (
    lines.length > 0 && (
      <Notice
        icon="swap-horizontal"
        title={text.t('documents.sheet.conversions')}
        message={lines.join('\n')}
      />
    )
  );
}
