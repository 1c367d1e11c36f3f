import { IconButton, Screen } from '../components';
import { getMarketName } from '../domain/pricing';
import { joinDetails } from '../domain/text';
import { useBuildValue, useMarket } from '../features/build/useBuildField';
import { DetailsContent } from '../features/details/DetailsContent';
import { usePrintBuild } from '../features/documents/usePrintBuild';
import { useTextContext } from '../i18n';

export function DetailsScreen() {
  const text = useTextContext();
  const printBuild = usePrintBuild();
  const market = useMarket();
  const productName = useBuildValue('productName').trim();
  const subtitle = joinDetails([
    productName,
    market && getMarketName(market, text),
  ]);
  return (
    <Screen
      title={text.t('build.actions.details')}
      subtitle={subtitle}
      actions={
        <IconButton
          icon="printer-outline"
          variant="accent"
          label={text.t('details.print')}
          onPress={printBuild}
        />
      }
    >
      <DetailsContent />
    </Screen>
  );
}
