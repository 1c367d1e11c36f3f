import { Screen } from '../components';
import { getMarketName } from '../domain/pricing';
import { useBuildValue, useMarket } from '../features/build/useBuildField';
import { DetailsContent } from '../features/details/DetailsContent';
import { useTextContext } from '../i18n';

export function DetailsScreen() {
  const text = useTextContext();
  const market = useMarket();
  const productName = useBuildValue('productName').trim();
  const subtitle = [productName, market && getMarketName(market, text)]
    .filter(Boolean)
    .join(' · ');
  return (
    <Screen title={text.t('build.actions.details')} subtitle={subtitle}>
      <DetailsContent />
    </Screen>
  );
}
