import { useState } from 'react';
import { Card, MessageView } from '../../components';
import { useTextContext } from '../../i18n';
import { describeNoPrice } from '../build/describeNoPrice';
import { OutletPriceRows } from '../build/OutletPriceRows';
import { ResultNotices } from '../build/ResultNotices';
import { withDeferredPricing } from '../build/withDeferredPricing';
import { ProLockedView } from '../pro';
import { RateDetailsSheet } from '../rates/RateDetailsSheet';
import { BreakdownCard } from './BreakdownCard';
import { ResultStepsCard } from './ResultStepsCard';

function Details({ input, result }) {
  const text = useTextContext();
  const { t } = text;
  const [openRateId, setOpenRateId] = useState(null);

  if (result.needsPro) {
    return <ProLockedView feature="controlStates" />;
  }
  if (!result.ok) {
    return (
      <MessageView
        icon="format-list-numbered"
        title={t('details.noPrice')}
        message={describeNoPrice(result, text)}
      />
    );
  }

  const getSteps = scope => result.steps.filter(step => step.scope === scope);
  return (
    <>
      <BreakdownCard result={result} outlet={input.build.outlet} />
      <ResultNotices notices={result.notices} />
      <ResultStepsCard
        icon="format-list-numbered"
        title={t('details.caseSteps')}
        steps={getSteps('case')}
        onOpenRate={setOpenRateId}
      />
      <ResultStepsCard
        icon="bottle-wine-outline"
        title={t('details.bottleSteps')}
        steps={getSteps('bottle')}
        onOpenRate={setOpenRateId}
      />
      <Card icon="storefront-outline" title={t('details.profits')} isList>
        <OutletPriceRows build={input.build} result={result} />
      </Card>
      <RateDetailsSheet
        market={input.market}
        rateId={openRateId}
        onClose={() => setOpenRateId(null)}
      />
    </>
  );
}

export const DetailsContent = withDeferredPricing(Details);
