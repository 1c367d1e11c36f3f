import { useTranslation } from 'react-i18next';
import { Badge } from '../../components';
import { usePro } from './usePro';

/** Marks a locked control. It is not drawn once Pro is unlocked. */
export function ProBadge() {
  const { t } = useTranslation();
  const { isPro } = usePro();
  return isPro ? null : <Badge tone="accent" label={t('pro.badge')} />;
}
