import { Badge, ContextMenu, ListRow, RateBadge } from '../../../components';
import { Decimal } from '../../../domain/numbers';
import { describeStep } from '../../../domain/pricing';
import { useTextContext } from '../../../i18n';

/** `resultSteps` are consecutive: a schedule's stacked rates give several. */
function describeFigures(resultSteps, { format }) {
  const first = resultSteps[0];
  const last = resultSteps[resultSteps.length - 1];
  if (!first || first.skippedBecause) {
    return {};
  }
  const change = new Decimal(last.output).minus(first.input).toFixed();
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

  return (
    <ContextMenu actions={menuActions}>
      <ListRow
        title={label}
        titleColor={error ? 'danger' : 'text'}
        caption={error ?? getCaption()}
        badge={
          isRateMissing ? (
            <Badge tone="danger" label={text.t('marketEditor.rateNeeded')} />
          ) : (
            <RateBadge badge={resultSteps.find(item => item.badge)?.badge} />
          )
        }
        trailing={handle}
        onPress={onPress}
        {...describeFigures(resultSteps, text)}
      />
    </ContextMenu>
  );
}
