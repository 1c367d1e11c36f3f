import { useTranslation } from 'react-i18next';
import { Screen } from '../components';
import { NoMarketView } from '../features/build/NoMarketView';
import { ImportFlow } from '../features/priceLists/import/ImportFlow';
import { ProLockedView, usePro } from '../features/pro';
import { useAppStore } from '../stores/AppContext';

/** The route's `file` or `image`, from a drop on the window, is read at once. */
export function PriceListImportScreen({ route }) {
  const { t } = useTranslation();
  const { isPro } = usePro();
  const market = useAppStore('build', state => state.market);
  const { file, image } = route.params ?? {};

  if (isPro && market) {
    return (
      <ImportFlow
        key={(file ?? image)?.uri}
        market={market}
        file={file}
        image={image}
      />
    );
  }
  return (
    <Screen title={t('priceLists.importList')}>
      {isPro ? <NoMarketView /> : <ProLockedView feature="priceLists" />}
    </Screen>
  );
}
