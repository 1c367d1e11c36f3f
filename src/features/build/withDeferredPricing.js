import { memo, useDeferredValue } from 'react';
import { useAppStore } from '../../stores/AppContext';

/**
 * Passes the current `input` and `result` to `Component` at low priority, so
 * that the typed digit and the footer are drawn first.
 */
export function withDeferredPricing(Component) {
  const MemoizedComponent = memo(Component);
  return function DeferredPricing(props) {
    const pricing = useDeferredValue(useAppStore('pricing'));
    return pricing.result && <MemoizedComponent {...props} {...pricing} />;
  };
}
