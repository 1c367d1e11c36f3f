import { View } from 'react-native';
import { Badge, ContextMenu, ListRow, RateBadge } from '../../../components';
import { describeStep, getStepsChange } from '../../../domain/pricing';
import { useTextContext } from '../../../i18n';
import { createStylesHook } from '../../../theme';

/** `resultSteps` are consecutive: a schedule's stacked rates give several. */
function describeFigures(resultSteps, { format }) {
  const first = resultSteps[0];
  const last = resultSteps[resultSteps.length - 1];
  if (!first || first.skippedBecause) {
    return {};
  }
  const change = getStepsChange(resultSteps);
  return {
    value: format.formatMoney(change, last.currency, { isSigned: true }),
    valueCaption: format.formatMoney(last.output, last.currency),
  };
}

/** A market step, with what it adds to the current build when that has a price. */
export function StepRow({
  step,
  label,
  detail,
  error,
  result,
  handle,
  menuActions,
  onPress,
}) {
  const text = useTextContext();
  const styles = useStyles();
  const resultSteps = (result.steps ?? []).filter(
    ({ stepId }) => stepId === step.id,
  );
  const isRateMissing = result.errors?.some(
    ({ field, params }) => field === 'rate' && params.rateId === step.rateId,
  );

  function getCaption() {
    const isPricedRate = step.source === 'rate' && result.ok;
    if (!isPricedRate && !resultSteps[0]?.skippedBecause) {
      return detail;
    }
    const formulas = resultSteps.map(item => describeStep(item, text).formula);
    return formulas.join(' + ') || text.t('marketEditor.notCharged');
  }

  // The handle is outside the menu, whose long press would cancel a slow drag.
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <ContextMenu actions={menuActions}>
          <ListRow
            title={label}
            titleColor={error ? 'danger' : 'text'}
            caption={error ?? getCaption()}
            badge={
              isRateMissing ? (
                <Badge
                  tone="danger"
                  label={text.t('marketEditor.rateNeeded')}
                />
              ) : (
                <RateBadge
                  badge={resultSteps.find(item => item.badge)?.badge}
                />
              )
            }
            hasDivider={false}
            onPress={onPress}
            {...describeFigures(resultSteps, text)}
          />
        </ContextMenu>
      </View>
      {handle}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  fill: { flex: 1 },
}));
