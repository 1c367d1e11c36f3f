import { useTranslation } from 'react-i18next';
import { Button, MessageView, Screen, showTab } from '../components';
import { CustomerSheetForm } from '../features/documents/customerSheet/CustomerSheetForm';
import { useProductSources } from '../features/documents/customerSheet/useProductSources';
import { ProLockedView, usePro } from '../features/pro';
import { useAppStore } from '../stores/AppContext';

export function CustomerSheetScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { isPro } = usePro();
  const hasMarket = useAppStore('markets', state => state.markets.length > 0);
  const sources = useProductSources();

  if (isPro && hasMarket && sources.length > 0) {
    return (
      <CustomerSheetForm sources={sources} listId={route.params?.listId} />
    );
  }
  const stateKey = `documents.sheet.${hasMarket ? 'noProducts' : 'noMarket'}`;
  return (
    <Screen title={t('documents.sheet.title')}>
      {isPro ? (
        <MessageView
          icon="file-account-outline"
          title={t(`${stateKey}.title`)}
          message={t(`${stateKey}.message`)}
        >
          <Button
            label={t(`${stateKey}.action`)}
            onPress={() => showTab(navigation, 'Build')}
          />
          {hasMarket && (
            <Button
              variant="secondary"
              label={t('documents.sheet.importList')}
              onPress={() => navigation.replace('PriceListImport')}
            />
          )}
        </MessageView>
      ) : (
        <ProLockedView feature="customerSheets" />
      )}
    </Screen>
  );
}
