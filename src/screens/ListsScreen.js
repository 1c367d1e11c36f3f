import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  IconButton,
  MessageView,
  Notice,
  Screen,
} from '../components';
import { ListToolsCard } from '../features/priceLists/ListToolsCard';
import { SavedListsCard } from '../features/priceLists/SavedListsCard';
import { ProLockedView, usePro } from '../features/pro';
import { useAppStore } from '../stores/AppContext';

export function ListsScreen({ navigation }) {
  const { t } = useTranslation();
  const { isPro } = usePro();
  const lists = useAppStore('priceLists', state => state.getLists());
  const hasLists = lists.length > 0;
  const startImport = () => navigation.navigate('PriceListImport');

  return (
    <Screen
      title={t('tabs.Lists')}
      subtitle={t('priceLists.subtitle')}
      actions={
        isPro &&
        hasLists && (
          <IconButton
            icon="plus"
            variant="accent"
            label={t('priceLists.importList')}
            onPress={startImport}
          />
        )
      }
    >
      {!isPro && (
        <Card>
          <ProLockedView feature="priceLists" />
          {hasLists && (
            <Notice
              message={t('priceLists.hiddenLists', { count: lists.length })}
            />
          )}
        </Card>
      )}
      {isPro && !hasLists && (
        <Card>
          <MessageView
            icon="file-import-outline"
            title={t('priceLists.empty.title')}
            message={t('priceLists.empty.message')}
          >
            <Button
              label={t('priceLists.importList')}
              icon="plus"
              onPress={startImport}
            />
          </MessageView>
        </Card>
      )}
      {isPro && hasLists && <SavedListsCard lists={lists} />}
      <ListToolsCard />
    </Screen>
  );
}
