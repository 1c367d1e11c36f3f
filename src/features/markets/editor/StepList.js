import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ReorderableList, showToast } from '../../../components';
import { isDecimalText } from '../../../domain/numbers';
import { canRemoveStep, moveStep, removeStep } from '../../../domain/pricing';
import { StepRow } from './StepRow';
import { useDescribeStep } from './useDescribeStep';

function StepRows({ editor, result, onOpenStep, onOpenRate }) {
  const { t } = useTranslation();
  const { market, setMarket, getError } = editor;
  const describeStep = useDescribeStep(market);

  function openStep(step) {
    if (step.source !== 'rate') {
      onOpenStep(step.id);
    } else if (market.rateOverrides.every(item => isDecimalText(item.amount))) {
      onOpenRate(step.rateId);
    } else {
      // The rate sheet costs every rate, a half-typed control amount included.
      showToast({ message: t('markets.fixErrors'), isError: true });
    }
  }

  function getMenuActions(step) {
    const open = { title: t('common.open'), onPress: () => openStep(step) };
    const remove = {
      title: t('marketEditor.removeStep'),
      isDestructive: true,
      onPress: () => setMarket(removeStep(market, step.id)),
    };
    return canRemoveStep(step) ? [open, remove] : [open];
  }

  return (
    <ReorderableList
      items={market.steps}
      getName={step => describeStep(step).label}
      onMove={(fromIndex, toIndex) =>
        setMarket(moveStep(market, market.steps[fromIndex].id, toIndex))
      }
      renderItem={({ item: step, index, handle }) => (
        <StepRow
          step={step}
          {...describeStep(step)}
          error={getError(`steps.${index}.value`)}
          result={result}
          handle={handle}
          menuActions={getMenuActions(step)}
          onPress={() => openStep(step)}
        />
      )}
    />
  );
}

/** Memoized, so that deferred props keep it out of a keystroke's first render. */
export const StepList = memo(StepRows);
