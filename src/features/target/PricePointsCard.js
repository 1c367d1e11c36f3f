import { useMemo } from 'react';
import { Card } from '../../components';
import { Decimal } from '../../domain/numbers';
import { listPricePoints } from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { FigureTable } from '../trading/FigureTable';
import {
  describeCostUnit,
  formatChange,
  formatSolvedValue,
} from './describeAnswer';

/** The payable cost at each nearby price. A tap makes that price the target. */
export function PricePointsCard({
  input,
  tierId,
  centerPrice,
  selectedPrice,
  onSelect,
}) {
  const { t, format } = useTextContext();
  const { build, market } = input;
  const points = useMemo(
    () => listPricePoints({ ...input, tierId, targetPrice: centerPrice }),
    [input, tierId, centerPrice],
  );
  if (points.length === 0) {
    return null;
  }
  const context = { solveFor: 'fob', input, format };
  const hasCost = typeof build.price === 'string';

  function describePoint(point) {
    if (!point.ok) {
      return { caption: t('target.notReachable') };
    }
    const cost = formatSolvedValue(point.value, context);
    return {
      caption: point.isExact
        ? null
        : t('target.nearest', {
            price: format.formatMoney(point.price, market.currency),
          }),
      figures: hasCost ? [formatChange(point, context), cost] : [cost],
    };
  }

  return (
    <Card icon="stairs" title={t('target.pricePoints')} isList>
      <FigureTable
        titleLabel={t(build.outlet === 'list' ? 'common.list' : 'common.shelf')}
        labels={[
          ...(hasCost ? [t('target.change')] : []),
          describeCostUnit(build, t),
        ]}
        rows={points.map(point => ({
          key: point.targetPrice,
          title: format.formatMoney(point.targetPrice, market.currency),
          isCurrent:
            typeof selectedPrice === 'string' &&
            new Decimal(selectedPrice).equals(point.targetPrice),
          onPress: () => onSelect(point.targetPrice),
          ...describePoint(point),
        }))}
      />
    </Card>
  );
}
