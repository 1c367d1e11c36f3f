import { View } from 'react-native';
import { Badge, Button, Card, Notice } from '../../components';
import {
  isCheckSuccessful,
  isRateHostConfigured,
} from '../../domain/rates/update';
import { useTextContext } from '../../i18n';
import { useAppStore, useServices } from '../../stores/AppContext';
import { FactRow } from './FactRow';

function LastCheckNotice({ result }) {
  const { t } = useTextContext();
  const description = t(`rateSet.results.${result}`);
  return isCheckSuccessful(result) ? (
    <Notice tone="success" message={description} />
  ) : (
    <Notice
      tone="warning"
      title={t('rateSet.checkFailed')}
      message={`${description} ${t('rateSet.ratesKept')}`}
    />
  );
}

/** The rate set in use and the state of its daily check, for Settings. */
export function RateSetCard() {
  const { t, format } = useTextContext();
  const isConfigured = isRateHostConfigured(useServices().endpoints);
  const {
    rateSet,
    rateSetOrigin,
    lastCheck,
    lastSuccessAt,
    isChecking,
    checkRates,
  } = useAppStore('rates', state => state);
  const formatTime = timestamp =>
    timestamp ? format.formatDateTime(timestamp) : t('rateSet.never');

  return (
    <Card
      icon="bank-outline"
      title={t('rateSet.title')}
      accessory={
        <Badge tone="accent" label={t(`rateSet.origins.${rateSetOrigin}`)} />
      }
    >
      <View>
        <FactRow label={t('rateSet.version')} value={rateSet.version} />
        <FactRow
          label={t('rateSet.published')}
          value={format.formatDate(rateSet.publishedOn)}
        />
        {isConfigured && (
          <>
            <FactRow
              label={t('rateSet.lastCheck')}
              value={formatTime(lastCheck?.checkedAt)}
            />
            <FactRow
              label={t('rateSet.lastSuccess')}
              value={formatTime(lastSuccessAt)}
            />
          </>
        )}
      </View>
      {isConfigured ? (
        <>
          {lastCheck && <LastCheckNotice result={lastCheck.result} />}
          <Button
            variant="secondary"
            icon="refresh"
            label={t('rateSet.checkNow')}
            isLoading={isChecking}
            onPress={() => checkRates()}
          />
        </>
      ) : (
        <Notice message={t('rateSet.notConfigured')} />
      )}
    </Card>
  );
}
