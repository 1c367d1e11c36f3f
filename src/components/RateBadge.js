import { describeBadge } from '../domain/pricing';
import { useTextContext } from '../i18n';
import { Badge } from './Badge';

/** Shows the engine's 'estimate', 'outOfDate' or 'unverified' badge, if any. */
export function RateBadge({ badge }) {
  const text = useTextContext();
  return badge ? <Badge label={describeBadge(badge, text)} /> : null;
}
