import { useEffect } from 'react';
import { useServices, useStores } from '../../stores/AppContext';

/** Follows the store's status: at launch, and on an approval or a refund. */
export function useBillingStatus() {
  const { billing } = useServices();
  const { pro } = useStores();
  useEffect(() => {
    const { refreshStatus, applyStatus } = pro.getState();
    refreshStatus();
    return billing.subscribeToStatus(applyStatus);
  }, [billing, pro]);
}
