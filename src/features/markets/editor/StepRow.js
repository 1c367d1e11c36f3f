import { Badge, ContextMenu, ListRow, RateBadge } from '../../../components';
import { describeStep } from '../../../domain/pricing';
import { useTextContext } from '../../../i18n';

function describeFigures(resultStep, { format }) {
  if (!resultStep || resultStep.skippedBecause) {
    return {};
  }
  const { output, change, currency } = resultStep;
  return {
    value: format.formatMoney(output, currency),
    valueCaption:
      change && format.formatMoney(change, currency, { isSigned: true }),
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
  const resultStep = result.steps?.find(({ stepId }) => stepId === step.id);
  const isRateMissing = result.errors?.some(
    ({ field, params }) => field === 'rate' && params.rateId === step.rateId,
  );
  const isSkipped = Boolean(resultStep?.skippedBecause);

  function getCaption() {
    if (step.source === 'rate' && result.ok) {
      return resultStep
        ? describeStep(resultStep, text).formula
        : text.t('marketEditor.notCharged');
    }
    return isSkipped ? describeStep(resultStep, text).formula : detail;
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
            <RateBadge badge={resultStep?.badge} />
          )
        }
        trailing={handle}
        onPress={onPress}
        {...describeFigures(resultStep, text)}
      />
    </ContextMenu>
  );
}
