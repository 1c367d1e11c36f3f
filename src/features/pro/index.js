export { ProBadge } from './ProBadge';
export { ProCard } from './ProCard';
export { ProLockedView } from './ProLockedView';
export { UpgradeSheet } from './UpgradeSheet';
export { useBillingStatus } from './useBillingStatus';
export { usePro } from './usePro';
