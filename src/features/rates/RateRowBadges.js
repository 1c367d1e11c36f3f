import { useTranslation } from 'react-i18next';
import { Badge, RateBadge } from '../../components';

export function RateRowBadges({ row }) {
  const { t } = useTranslation();
  return (
    <>
      {row.isOverridden && <Badge tone="accent" label={t('rates.ownRate')} />}
      <RateBadge badge={row.badge} />
    </>
  );
}
