import { useState } from 'react';
import { Button, Notice, Sheet } from '../../components';
import {
  getOverrideScope,
  resetRateOverride,
  setRateOverride,
} from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { useAppStore } from '../../stores/AppContext';
import { describeCase, describeRowTitle } from './describeRateRow';
import { RateOverrideForm } from './RateOverrideForm';
import { RateSourceFacts } from './RateSourceFacts';
import { RateSummary } from './RateSummary';
import { useRateRows } from './useRateRows';

/** Finds a picker row by its own id, or else the applied row of a schedule. */
function findRow(rows, rateId) {
  const scheduleRows = rows.filter(row => row.schedule.id === rateId);
  return (
    rows.find(row => row.id === rateId) ??
    scheduleRows.find(row => row.isApplied) ??
    scheduleRows[0]
  );
}

function describeOverrideScope({ schedule, officialRates }, build, t) {
  const { category, originCountry } = getOverrideScope(schedule, build);
  const goods = t(`rates.goods.${category ?? 'all'}`);
  if (originCountry && build.originCountry) {
    const origin = t(`countries.${originCountry}`);
    return t('rates.ownRateScope.origin', { goods, origin });
  }
  return officialRates.length > 0
    ? t('rates.ownRateScope.category', { goods })
    : t('rates.ownRateScope.gap', { goods });
}

function RateDetails({ row, input, onChangeMarket, onClose }) {
  const { t } = useTextContext();
  const { market, ...context } = input;
  const rateId = row.schedule.id;
  const isMissing = row.status === 'missing';
  const [isEditing, setIsEditing] = useState(isMissing);
  const { officialRates } = row;

  function saveOverride(fields) {
    onChangeMarket(setRateOverride(market, { rateId, ...fields, ...context }));
    onClose();
  }

  if (row.status === 'needsOrigin') {
    return <Notice message={t('rates.noAmount.needsOrigin')} />;
  }
  if (isEditing) {
    return (
      <>
        {isMissing ? (
          <Notice
            tone="warning"
            message={t('rates.missingMessage', { context: row.schedule.kind })}
          />
        ) : (
          <RateSummary row={row} currency={market.currency} />
        )}
        <RateOverrideForm
          row={row}
          currency={market.currency}
          hint={describeOverrideScope(row, input.build, t)}
          onSave={saveOverride}
        />
      </>
    );
  }
  return (
    <>
      <RateSummary row={row} currency={market.currency} />
      {row.status === 'skipped' && (
        <Notice message={t(`rates.skipped.${row.skippedBecause}`)} />
      )}
      {row.badge && (
        <Notice tone="warning" message={t(`rates.badgeReasons.${row.badge}`)} />
      )}
      {officialRates.map(rate => (
        <RateSourceFacts
          key={rate.id}
          rate={rate}
          showsAmount={row.isOverridden || officialRates.length > 1}
        />
      ))}
      <Button
        variant="secondary"
        icon="pencil-outline"
        label={t(row.isOverridden ? 'rates.editOwnRate' : 'rates.enterOwnRate')}
        onPress={() => setIsEditing(true)}
      />
      {row.isOverridden && (
        <Button
          variant="neutral"
          icon="restore"
          label={t(
            officialRates.length > 0 ? 'rates.reset' : 'rates.removeOwnRate',
          )}
          onPress={() =>
            onChangeMarket(resetRateOverride(market, { rateId, ...context }))
          }
        />
      )}
    </>
  );
}

function OpenRateDetailsSheet({
  market,
  build,
  rateId,
  onChangeMarket,
  onClose,
}) {
  const text = useTextContext();
  const saveMarket = useAppStore('markets', state => state.saveMarket);
  const { input, rows } = useRateRows(market, build);
  const row = findRow(rows, rateId);
  return (
    <Sheet
      isOpen
      title={row ? describeRowTitle(row, text) : text.t('rates.title')}
      subtitle={describeCase(input.build, text)}
      onClose={onClose}
    >
      {row ? (
        <RateDetails
          row={row}
          input={input}
          onChangeMarket={onChangeMarket ?? saveMarket}
          onClose={onClose}
        />
      ) : (
        <Notice message={text.t('rates.withdrawn')} />
      )}
    </Sheet>
  );
}

/**
 * The amount, cost and provenance of the rate `rateId` in `market`, where the
 * user can override it, reset it or supply a missing one. Closed while `rateId`
 * is null. Edits go to `onChangeMarket`, which defaults to saving the market.
 */
export function RateDetailsSheet(props) {
  return props.rateId ? <OpenRateDetailsSheet {...props} /> : null;
}
