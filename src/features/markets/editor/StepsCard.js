import { nanoid } from 'nanoid/non-secure';
import { useState } from 'react';
import {
  ActionSheet,
  Button,
  Card,
  ListRow,
  ReorderableList,
} from '../../../components';
import {
  addStep,
  canRemoveStep,
  describeMarketStep,
  moveStep,
  removeStep,
  STEP_KINDS,
} from '../../../domain/pricing';
import { useTextContext } from '../../../i18n';
import { useAppStore } from '../../../stores/AppContext';
import { StepRow } from './StepRow';
import { StepSheet } from './StepSheet';

const KIND_ICONS = {
  margin: 'percent-outline',
  markup: 'trending-up',
  freight: 'truck-outline',
  duty: 'ferry',
  excise: 'glass-wine',
  tax: 'receipt-text-outline',
};

export function StepsCard({
  editor,
  result,
  preview,
  onOpenRate,
  onOpenRates,
}) {
  const text = useTextContext();
  const { t } = text;
  const rateSet = useAppStore('rates', state => state.rateSet);
  const [isAdding, setIsAdding] = useState(false);
  const [openStepId, setOpenStepId] = useState(null);
  const { market, setMarket, getError } = editor;
  const openStep = market.steps.find(({ id }) => id === openStepId);
  const describeRow = step =>
    describeMarketStep(step, { market, rateSet }, text);
  const getStepLabel = step => describeRow(step).label;

  function addStepOfKind(kind) {
    const id = nanoid();
    setMarket(addStep(market, { id, kind }));
    setOpenStepId(id);
  }

  function showStep(step) {
    if (step.source === 'rate') {
      onOpenRate(step.rateId);
    } else {
      setOpenStepId(step.id);
    }
  }

  function getMenuActions(step) {
    const open = { title: t('common.open'), onPress: () => showStep(step) };
    const remove = {
      title: t('marketEditor.removeStep'),
      isDestructive: true,
      onPress: () => setMarket(removeStep(market, step.id)),
    };
    return canRemoveStep(step) ? [open, remove] : [open];
  }

  return (
    <Card
      isList
      icon="format-list-numbered"
      title={t('marketEditor.stepsTitle')}
      accessory={
        <Button
          label={t('common.add')}
          aria-label={t('marketEditor.addStep')}
          icon="plus"
          variant="secondary"
          isCompact
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <ReorderableList
        items={market.steps}
        getName={getStepLabel}
        onMove={(fromIndex, toIndex) =>
          setMarket(moveStep(market, market.steps[fromIndex].id, toIndex))
        }
        renderItem={({ item: step, index, handle }) => (
          <StepRow
            step={step}
            {...describeRow(step)}
            error={getError(`steps.${index}.value`)}
            result={result}
            handle={handle}
            menuActions={getMenuActions(step)}
            onPress={() => showStep(step)}
          />
        )}
      />
      <ListRow
        icon="bank-outline"
        title={t('marketEditor.ratesTitle')}
        caption={t('marketEditor.ratesCaption')}
        hasChevron
        onPress={onOpenRates}
      />
      <ActionSheet
        isOpen={isAdding}
        title={t('marketEditor.addStep')}
        actions={STEP_KINDS.map(kind => ({
          icon: KIND_ICONS[kind],
          title: t(`pricing.stepKinds.${kind}`),
          caption: t(`marketEditor.kindCaptions.${kind}`),
          onPress: () => addStepOfKind(kind),
        }))}
        onClose={() => setIsAdding(false)}
      />
      {openStep && (
        <StepSheet
          editor={editor}
          step={openStep}
          getStepLabel={getStepLabel}
          preview={preview}
          onClose={() => setOpenStepId(null)}
        />
      )}
    </Card>
  );
}
