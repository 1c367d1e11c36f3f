import { useMemo } from 'react';
import { AppText, Card, FigureTable } from '../../components';
import { Decimal } from '../../domain/numbers';
import { listPricePoints } from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import {
  describeUnit,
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
  const text = useTextContext();
  const { t, format } = text;
  const { build, market } = input;
  const points = useMemo(
    () =>
      listPricePoints({ ...input, tierId, targetPrice: centerPrice }).filter(
        point => point.ok,
      ),
    [input, tierId, centerPrice],
  );
  if (points.length === 0) {
    return null;
  }
  const context = { solveFor: 'fob', input, format };
  const hasCost = typeof build.price === 'string';

  function describePoint(point) {
    const value = point.quotedValue;
    const cost = formatSolvedValue(value, context);
    return {
      caption: point.isExact
        ? null
        : t('target.nearest', {
            price: format.formatMoney(point.price, market.currency),
          }),
      figures: hasCost
        ? [formatChange({ ...point, value }, context), cost]
        : [cost],
    };
  }

  return (
    <Card icon="stairs" title={t('target.pricePoints')} isList>
      <AppText variant="caption" color="secondaryText">
        {describeUnit('fob', input, text)}
      </AppText>
      <FigureTable
        titleLabel={t(build.outlet === 'list' ? 'common.list' : 'common.shelf')}
        labels={[
          ...(hasCost ? [t('target.change')] : []),
          t('target.answers.fob'),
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
