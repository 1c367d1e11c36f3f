import { nanoid } from 'nanoid/non-secure';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, Button, Card, ListRow } from '../../../components';
import { addStep, STEP_KINDS } from '../../../domain/pricing';
import { StepList } from './StepList';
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
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const [openStepId, setOpenStepId] = useState(null);
  const deferredEditor = useDeferredValue(editor);
  const deferredResult = useDeferredValue(result);
  const { market, setMarket } = editor;
  const openStep = market.steps.find(({ id }) => id === openStepId);

  function addStepOfKind(kind) {
    const id = nanoid();
    setMarket(addStep(market, { id, kind }));
    setOpenStepId(id);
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
      <StepList
        editor={deferredEditor}
        result={deferredResult}
        onOpenStep={setOpenStepId}
        onOpenRate={onOpenRate}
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
          preview={preview}
          onClose={() => setOpenStepId(null)}
        />
      )}
    </Card>
  );
}
