import { StyleSheet, View } from 'react-native';
import { AppText, Card, ListRow, Notice, RateBadge } from '../../components';
import {
  applySolution,
  describeTargetFailure,
  priceBuild,
} from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { spacing } from '../../theme';
import { describeNoPrice } from '../build/describeNoPrice';
import {
  describeUnit,
  formatChange,
  formatSolvedValue,
} from './describeAnswer';

function FailureNotice({ solution, currency, onUseTarget }) {
  const text = useTextContext();
  const { t, format } = text;
  if (solution.reason === 'invalidBuild') {
    return <Notice tone="warning" message={describeNoPrice(solution, text)} />;
  }
  const nearestPrice = solution.lowestPrice ?? solution.highestPrice;
  return (
    <Notice
      tone="warning"
      title={t('target.notReachable')}
      message={describeTargetFailure(solution, { currency }, text)}
      action={
        nearestPrice && {
          label: t('target.usePrice', {
            price: format.formatMoney(nearestPrice, currency),
          }),
          onPress: () => onUseTarget(nearestPrice),
        }
      }
    />
  );
}

/** Shows the solved value beside today's, or why the target cannot be reached. */
export function AnswerCard({ input, solveFor, solution, onUseTarget }) {
  const text = useTextContext();
  const { t, format } = text;
  const { currency } = input.market;
  if (!solution.ok) {
    return (
      <FailureNotice
        solution={solution}
        currency={currency}
        onUseTarget={onUseTarget}
      />
    );
  }

  const context = { solveFor, input, format };
  const change = formatChange(solution, context);
  const price = format.formatMoney(solution.price, currency);
  // Today's result has no badge while the cost is still empty.
  const { badge } = priceBuild({
    ...input,
    ...applySolution(input, { ...solution, solveFor }),
  });
  return (
    <Card isHighlighted>
      <View style={styles.comparison}>
        <View accessible aria-live="polite" style={styles.answer}>
          <AppText variant="label" color="secondaryText">
            {t(`target.answers.${solveFor}`)}
          </AppText>
          <AppText variant="display" color="accentText">
            {formatSolvedValue(solution.value, context)}
          </AppText>
        </View>
        {change && (
          <View accessible style={styles.today}>
            <AppText variant="label" color="secondaryText">
              {t('target.today')}
            </AppText>
            <AppText variant="figure">
              {formatSolvedValue(solution.currentValue, context)}
            </AppText>
          </View>
        )}
        <AppText variant="caption" color="secondaryText" style={styles.unit}>
          {describeUnit(solveFor, input, text)}
        </AppText>
      </View>
      <View style={solution.isExact && styles.lastRows}>
        {change && <ListRow title={t('target.change')} value={change} />}
        <ListRow
          title={t(`target.reached.${input.build.outlet}`)}
          badge={<RateBadge badge={badge} />}
          value={price}
        />
      </View>
      {!solution.isExact && (
        <Notice tone="accent" message={t('target.inexact', { price })} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  comparison: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: 2,
  },
  answer: { gap: 2 },
  today: { flexGrow: 1, alignItems: 'flex-end', gap: spacing.sm },
  unit: { width: '100%' },
  lastRows: { marginBottom: -spacing.md },
});
