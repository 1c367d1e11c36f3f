import { describeMarketStep } from '../../../domain/pricing';
import { useTextContext } from '../../../i18n';
import { useAppStore } from '../../../stores/AppContext';

/** Returns a function that gives the `{ label, detail }` of a step of `market`. */
export function useDescribeStep(market) {
  const text = useTextContext();
  const rateSet = useAppStore('rates', state => state.rateSet);
  return step => describeMarketStep(step, { market, rateSet }, text);
}
