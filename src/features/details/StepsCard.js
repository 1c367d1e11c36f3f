import { Card, ListRow, RateBadge } from '../../components';
import { describeRateSource, describeStep } from '../../domain/pricing';
import { useTextContext } from '../../i18n';

function StepRow({ step, onOpenRate }) {
  const text = useTextContext();
  const { label, formula } = describeStep(step, text);
  const formatAmount = (amount, options) =>
    text.format.formatMoney(amount, step.currency, options);
  const isSkipped = step.skippedBecause !== null;
  const sources = step.rates.map(rate => describeRateSource(rate, text).source);
  return (
    <ListRow
      title={label}
      titleColor={isSkipped ? 'secondaryText' : 'text'}
      badge={<RateBadge badge={step.badge} />}
      caption={formula}
      footnote={isSkipped ? null : [...new Set(sources)].join(' · ')}
      value={isSkipped ? null : formatAmount(step.output)}
      valueCaption={
        step.change && formatAmount(step.change, { isSigned: true })
      }
      onPress={step.rateId ? () => onOpenRate(step.rateId) : undefined}
    />
  );
}

/** Each row takes the figure above it as its input, and shows its output. */
export function StepsCard({ icon, title, steps, onOpenRate }) {
  return (
    <Card icon={icon} title={title} isList>
      {steps.map(step => (
        <StepRow key={step.id} step={step} onOpenRate={onOpenRate} />
      ))}
    </Card>
  );
}
