import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card } from '../../components';
import { RateRow } from './RateRow';

const GROUP_ICONS = {
  state: 'map-marker-outline',
  national: 'bank-outline',
  optional: 'tune-variant',
  otherGoods: 'bottle-wine-outline',
};

function getGroupTitle(name, { country, state }, t) {
  if (name === 'state') {
    return t(`regions.${state}`);
  }
  if (name === 'national') {
    return country === 'US' ? t('rates.federal') : t(`countries.${country}`);
  }
  return t(`rates.groups.${name}`);
}

/** A group of rate rows. The rates for other goods start collapsed. */
export function RateGroupCard({ group, market, isPreview, ...rowProps }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(group.name !== 'otherGoods');

  if (!isExpanded) {
    return (
      <Button
        variant="plain"
        icon="chevron-down"
        label={t('rates.showOtherGoods', { count: group.rows.length })}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <Card
      isList
      icon={GROUP_ICONS[group.name]}
      title={getGroupTitle(group.name, market, t)}
      accessory={
        group.rows.some(row => row.costPerCase !== null) && (
          <AppText variant="label" color="secondaryText">
            {t('rates.thisCase')}
          </AppText>
        )
      }
    >
      {group.rows.map(row => (
        <RateRow
          key={row.id}
          row={row}
          currency={market.currency}
          isApplied={row.isApplied && !isPreview}
          {...rowProps}
        />
      ))}
    </Card>
  );
}
