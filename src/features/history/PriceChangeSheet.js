import {
  Button,
  FigureTable,
  Notice,
  RateBadge,
  Sheet,
} from '../../components';
import { getLocalDate } from '../../domain/dates';
import { getMarketName, getProductName } from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { formatPrices, listPriceLabels } from '../build/describeBuild';
import { describeNoPrice } from '../build/describeNoPrice';
import { formatSavedPrices } from './describeEntry';

/** Shows a restored build's saved prices beside today's, with the causes. */
export function PriceChangeSheet({ priceChange, onRestoreMarket, onClose }) {
  const text = useTextContext();
  const { t, format } = text;
  const { entry, input, result } = priceChange;
  const { haveRatesChanged, isMarketDeleted, isMarketEdited } = priceChange;
  const marketNames = {
    savedMarket: getMarketName(entry.marketSnapshot, text),
    market: getMarketName(input.market, text),
  };
  const message = [
    isMarketDeleted && t('history.change.marketDeleted', marketNames),
    isMarketEdited && t('history.change.marketEdited', marketNames),
    !isMarketDeleted &&
      t(`history.change.${haveRatesChanged ? 'ratesChanged' : 'ratesSame'}`),
  ]
    .filter(Boolean)
    .join(' ');
  const rows = [
    {
      key: 'saved',
      title: t('history.change.saved'),
      caption: format.formatDate(getLocalDate(new Date(entry.savedAt))),
      figures: formatSavedPrices(entry, format),
    },
    {
      key: 'today',
      title: t('history.change.today'),
      isCurrent: true,
      caption: result.ok ? marketNames.market : describeNoPrice(result, text),
      badge: <RateBadge badge={result.badge} />,
      figures: result.ok
        ? formatPrices(result, result.currency, format)
        : undefined,
    },
  ];

  return (
    <Sheet
      isOpen
      title={t(`history.change.${isMarketDeleted ? 'marketTitle' : 'title'}`)}
      subtitle={getProductName(entry.buildSnapshot, { t })}
      onClose={onClose}
      footer={
        <>
          {isMarketDeleted && (
            <Button
              label={t('history.change.restoreMarket')}
              icon="restore"
              variant="secondary"
              onPress={() => onRestoreMarket(entry)}
            />
          )}
          <Button label={t('history.change.showBuild')} onPress={onClose} />
        </>
      }
    >
      <Notice tone="warning" message={message} />
      <FigureTable
        labels={listPriceLabels(input.build.outlet, t)}
        rows={rows}
      />
    </Sheet>
  );
}
