import { Card, ListRow, RateBadge } from '../../components';
import { describeRateSource, describeStep } from '../../domain/pricing';
import { useTextContext } from '../../i18n';

/** Puts consecutive steps that are skipped for one reason in one group. */
function groupSteps(steps) {
  const groups = [];
  steps.forEach((step, index) => {
    const reason = step.skippedBecause;
    if (reason && reason === steps[index - 1]?.skippedBecause) {
      groups[groups.length - 1].push(step);
    } else {
      groups.push([step]);
    }
  });
  return groups;
}

function SkippedStepsRow({ steps }) {
  const text = useTextContext();
  const descriptions = steps.map(step => describeStep(step, text));
  return (
    <ListRow
      title={descriptions.map(({ label }) => label).join(' · ')}
      titleColor="secondaryText"
      caption={descriptions[0].formula}
    />
  );
}

function ResultStepRow({ step, onOpenRate }) {
  const text = useTextContext();
  const { label, formula } = describeStep(step, text);
  const formatAmount = (amount, options) =>
    text.format.formatMoney(amount, step.currency, options);
  const sources = step.rates.map(rate => describeRateSource(rate, text).source);
  return (
    <ListRow
      title={label}
      badge={<RateBadge badge={step.badge} />}
      caption={formula}
      footnote={[...new Set(sources)].join(' · ')}
      value={formatAmount(step.output)}
      valueCaption={
        step.change && formatAmount(step.change, { isSigned: true })
      }
      onPress={step.rateId ? () => onOpenRate(step.rateId) : undefined}
    />
  );
}

/** Each row takes the figure above it as its input, and shows its output. */
export function ResultStepsCard({ icon, title, steps, onOpenRate }) {
  return (
    <Card icon={icon} title={title} isList>
      {groupSteps(steps).map(group => {
        const [step] = group;
        return step.skippedBecause ? (
          <SkippedStepsRow key={step.id} steps={group} />
        ) : (
          <ResultStepRow key={step.id} step={step} onOpenRate={onOpenRate} />
        );
      })}
    </Card>
  );
}
