import { useState } from 'react';
import { Button, MessageView, Notice, Screen } from '../../components';
import { getMarketName, validateBuild } from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { usePro } from '../pro';
import { describeCase, describeJurisdiction } from './describeRateRow';
import { groupRateRows } from './groupRateRows';
import { RateJurisdictionCard } from './RateJurisdictionCard';
import { RateDetailsSheet } from './RateDetailsSheet';
import { RateGroupCard } from './RateGroupCard';
import { useRatePicker } from './useRatePicker';
import { useRateRows } from './useRateRows';

function ControlStateLockNotice({ name }) {
  const { t } = useTextContext();
  const { requirePro } = usePro();
  return (
    <Notice
      tone="accent"
      icon="lock-outline"
      message={t('rates.locked', { name })}
      action={{
        label: t('rates.unlock'),
        onPress: () => requirePro('controlStates'),
      }}
    />
  );
}

/** The Rates screen of one saved market. */
export function RatePicker({ savedMarket }) {
  const text = useTextContext();
  const { t } = text;
  const { market, isPreview, chooseJurisdiction, applyDefaults, toggleRow } =
    useRatePicker(savedMarket);
  const { input, rows, isLocked } = useRateRows(market);
  const [openRowId, setOpenRowId] = useState(null);

  const name = describeJurisdiction(market, text);
  const needsState = market.country === 'US' && !market.state;
  const isBuildIncomplete = validateBuild(input.build, market).length > 0;
  const lacksDefaults =
    isPreview || rows.some(row => !row.option && !row.isApplied);

  return (
    <Screen
      title={t('rates.title')}
      subtitle={`${getMarketName(savedMarket, text)} · ${describeCase(input.build, text)}`}
      footer={
        lacksDefaults &&
        !needsState && (
          <Button
            icon="check-all"
            label={t('rates.applyDefaults', { name })}
            onPress={applyDefaults}
          />
        )
      }
    >
      <RateJurisdictionCard market={market} onChange={chooseJurisdiction} />
      {needsState ? (
        <MessageView
          icon="map-marker-outline"
          title={t('rates.chooseState.title')}
          message={t('rates.chooseState.message')}
        />
      ) : (
        <>
          {isPreview && (
            <Notice
              icon="eye-outline"
              message={t('rates.preview', {
                name: describeJurisdiction(savedMarket, text),
              })}
            />
          )}
          {isBuildIncomplete && <Notice message={t('rates.incompleteBuild')} />}
          {isLocked && <ControlStateLockNotice name={name} />}
          {groupRateRows(rows).map(group => (
            <RateGroupCard
              key={group.name}
              group={group}
              market={market}
              isPreview={isPreview}
              onToggle={toggleRow}
              onOpen={row => setOpenRowId(row.id)}
            />
          ))}
        </>
      )}
      <RateDetailsSheet
        market={market}
        rateId={openRowId}
        onClose={() => setOpenRowId(null)}
      />
    </Screen>
  );
}
