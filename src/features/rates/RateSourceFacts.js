import { View } from 'react-native';
import { Button, reportFailure } from '../../components';
import {
  describeRateAmount,
  describeRateScope,
  describeRateSource,
} from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { useServices } from '../../stores/AppContext';
import { FactRow } from './FactRow';

function describePeriod({ effectiveFrom, effectiveTo }, { t, format }) {
  const from = effectiveFrom && format.formatDate(effectiveFrom);
  const to = effectiveTo && format.formatDate(effectiveTo);
  if (from && to) {
    return t('rates.period.between', { from, to });
  }
  return from
    ? t('rates.period.from', { from })
    : to && t('rates.period.to', { to });
}

/** The scope and provenance of one official rate, with a link to its source. */
export function RateSourceFacts({ rate, showsAmount }) {
  const text = useTextContext();
  const { t, format } = text;
  const { links } = useServices();
  const { source, url, sourceDate } = describeRateSource(rate, text);
  const facts = {
    officialRate: showsAmount && describeRateAmount(rate, text),
    scope: describeRateScope(rate, text),
    period: describePeriod(rate, text),
    source,
    checkedOn: format.formatDate(rate.checkedOn),
  };

  async function openSource() {
    try {
      await links.openUrl(url);
    } catch (error) {
      reportFailure(t('rates.linkFailed'), error);
    }
  }

  return (
    <View>
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <FactRow
            key={name}
            label={t(`rates.facts.${name}`)}
            value={value}
            caption={name === 'source' && sourceDate}
          />
        ))}
      {url && (
        <Button
          isCompact
          role="link"
          variant="plain"
          icon="open-in-new"
          label={t('rates.openSource')}
          onPress={openSource}
        />
      )}
    </View>
  );
}
