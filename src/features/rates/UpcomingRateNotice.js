import { useDeferredValue, useMemo } from 'react';
import { Notice } from '../../components';
import {
  describeUpcomingChange,
  getUpcomingChanges,
} from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { useAppStore } from '../../stores/AppContext';

const selectPricedInput = ({ input, result }) => (result?.ok ? input : null);

/** Announces each dated rate change within 60 days, with the price after it. */
export function UpcomingRateNotice() {
  const text = useTextContext();
  // Deferred, so that the extra pricing runs after a keystroke reaches the footer.
  const input = useDeferredValue(useAppStore('pricing', selectPricedInput));
  const changes = useMemo(
    () => (input ? getUpcomingChanges(input) : []),
    [input],
  );
  if (changes.length === 0) {
    return null;
  }
  const context = {
    currency: input.market.currency,
    outlet: input.build.outlet,
  };
  return (
    <Notice
      icon="calendar-clock-outline"
      message={changes
        .map(change => describeUpcomingChange(change, context, text))
        .join('\n')}
    />
  );
}
