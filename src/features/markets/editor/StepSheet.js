import { StyleSheet, View } from 'react-native';
import { Button, ChoiceInput, Notice, Sheet } from '../../../components';
import {
  canRemoveStep,
  moveStep,
  removeStep,
  updateStep,
} from '../../../domain/pricing';
import { useTextContext } from '../../../i18n';
import { spacing } from '../../../theme';
import { StepAmountInputs } from './StepAmountInputs';
import { useDescribeStep } from './useDescribeStep';

function listPositionOptions(otherSteps, getStepLabel, t) {
  return [
    { value: 0, label: t('marketEditor.firstPosition') },
    ...otherSteps.map((other, index) => ({
      value: index + 1,
      label: t('marketEditor.afterStep', { step: getStepLabel(other) }),
    })),
  ];
}

/** Edits `step` of the editor's draft directly, so `preview` follows each key. */
export function StepSheet({ editor, step, preview, onClose }) {
  const { t } = useTextContext();
  const { market, setMarket, getError } = editor;
  const describeStep = useDescribeStep(market);
  const getStepLabel = item => describeStep(item).label;
  const index = market.steps.indexOf(step);
  const otherSteps = market.steps.filter(other => other !== step);

  function removeAndClose() {
    onClose();
    setMarket(removeStep(market, step.id));
  }

  function closeSheet() {
    const isBlank =
      step.source === 'user' &&
      !step.isWholesaleMargin &&
      step.value === null &&
      step.name === '';
    if (isBlank) {
      removeAndClose();
    } else {
      onClose();
    }
  }

  return (
    <Sheet
      isOpen
      title={getStepLabel(step)}
      footer={preview}
      onClose={closeSheet}
    >
      {step.source === 'user' ? (
        <StepAmountInputs
          step={step}
          currency={market.currency}
          error={getError(`steps.${index}.value`)}
          onChange={fields => setMarket(updateStep(market, step.id, fields))}
        />
      ) : (
        <Notice message={t('marketEditor.buildStep')} />
      )}
      <ChoiceInput
        label={t('marketEditor.position')}
        options={listPositionOptions(otherSteps, getStepLabel, t)}
        value={index}
        onChange={toIndex => setMarket(moveStep(market, step.id, toIndex))}
      />
      <View style={styles.buttons}>
        {canRemoveStep(step) && (
          <Button
            label={t('marketEditor.removeStep')}
            variant="danger"
            style={styles.button}
            onPress={removeAndClose}
          />
        )}
        <Button
          label={t('common.done')}
          style={styles.button}
          onPress={closeSheet}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
