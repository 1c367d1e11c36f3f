import { useDeferredValue, useState } from 'react';
import {
  Button,
  Columns,
  Notice,
  Screen,
  SegmentedControl,
} from '../../components';
import { describeError, solveTarget } from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { useLayout } from '../../theme';
import { describeBuildInMarket } from '../build/describeBuild';
import { useIsKeyboardVisible } from '../build/useIsKeyboardVisible';
import { AnswerCard } from './AnswerCard';
import { PricePointsCard } from './PricePointsCard';
import { TargetCard } from './TargetCard';
import { useApplySolution } from './useApplySolution';

const SOLVED_QUANTITIES = ['fob', 'margin', 'depletion'];

export function TargetSolver({ input, result }) {
  const text = useTextContext();
  const { t } = text;
  // On a phone, the answer needs the footer's room above the keyboard.
  const isKeyboardVisible = useIsKeyboardVisible();
  const { isWide } = useLayout();
  const applySolution = useApplySolution();
  const [targetPrice, setTargetPrice] = useState(null);
  const [solveFor, setSolveFor] = useState('fob');
  const [selectedTierId, setSelectedTierId] = useState(null);
  // tableCenter is unchanged when a row becomes the target.
  const [tableCenter, setTableCenter] = useState(null);
  const deferredCenter = useDeferredValue(tableCenter);

  const { gpTiers } = input.market;
  const tierId = (gpTiers.find(({ id }) => id === selectedTierId) ?? gpTiers[0])
    .id;
  const solution =
    targetPrice && solveTarget({ ...input, targetPrice, solveFor, tierId });
  const isTargetInvalid = solution?.reason === 'invalidTarget';

  function changeTarget(price) {
    setTargetPrice(price);
    setTableCenter(typeof price === 'string' ? price : null);
  }

  function selectPricePoint(price) {
    setTargetPrice(price);
    setSolveFor('fob');
  }

  return (
    <Screen
      title={t('target.title')}
      subtitle={describeBuildInMarket(input, text)}
      isFullWidth
      footer={
        (isWide || !isKeyboardVisible) && (
          <Button
            label={t(`target.apply.${solveFor}`)}
            icon="check"
            isDisabled={!solution?.ok}
            onPress={() => applySolution(input, solveFor, solution)}
          />
        )
      }
    >
      <Columns>
        <>
          <TargetCard
            input={input}
            result={result}
            targetPrice={targetPrice}
            tierId={tierId}
            error={isTargetInvalid && describeError(solution.errors[0], text)}
            onChangeTarget={changeTarget}
            onChangeTier={setSelectedTierId}
          >
            <SegmentedControl
              label={t('target.solveFor')}
              options={SOLVED_QUANTITIES.map(value => ({
                value,
                label: t(`target.quantities.${value}`),
              }))}
              value={solveFor}
              onChange={setSolveFor}
              isProminent
            />
          </TargetCard>
          {solution && !isTargetInvalid ? (
            <AnswerCard
              input={input}
              solveFor={solveFor}
              solution={solution}
              onUseTarget={changeTarget}
            />
          ) : (
            <Notice message={t(`target.prompts.${solveFor}`)} />
          )}
        </>
        <PricePointsCard
          input={input}
          tierId={tierId}
          centerPrice={deferredCenter}
          selectedPrice={solveFor === 'fob' ? targetPrice : null}
          onSelect={selectPricePoint}
        />
      </Columns>
    </Screen>
  );
}
