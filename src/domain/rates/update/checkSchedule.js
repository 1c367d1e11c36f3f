import { getLocalDate } from '../../dates';

const SUCCESSFUL_RESULTS = ['updated', 'upToDate'];

export function isRateHostConfigured({ rateSetUrl, rateSetPublicKey }) {
  return Boolean(rateSetUrl && rateSetPublicKey);
}

export function isCheckSuccessful(result) {
  return SUCCESSFUL_RESULTS.includes(result);
}

/**
 * Allows one automatic check for each local calendar date. The dates are tested
 * for inequality, so a clock that was once set ahead cannot suspend the checks.
 */
export function isCheckDue(lastCheck, now) {
  return (
    !lastCheck ||
    getLocalDate(new Date(lastCheck.checkedAt)) !== getLocalDate(now)
  );
}
