import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Badge, Card, ContextMenu, ListRow } from '../../components';
import { getLocalDate } from '../../domain/dates';
import { isValidRow } from '../../domain/priceList';
import { useTextContext } from '../../i18n';
import { useDeleteList } from './useDeleteList';

function SavedListRow({ list }) {
  const { t, format } = useTextContext();
  const navigation = useNavigation();
  const deleteList = useDeleteList();
  const productCount = useMemo(
    () => list.rows.filter(isValidRow).length,
    [list.rows],
  );
  const errorCount = list.rows.length - productCount;
  const openList = () => navigation.navigate('PriceList', { listId: list.id });
  const details = [
    t('priceLists.productCount', {
      count: productCount,
      number: format.formatNumber(productCount),
    }),
    list.terms.buyCurrency,
    format.formatDate(getLocalDate(new Date(list.createdAt))),
  ];

  return (
    <ContextMenu
      actions={[
        { title: t('common.open'), onPress: openList },
        {
          title: t('common.delete'),
          isDestructive: true,
          onPress: () => deleteList(list),
        },
      ]}
    >
      <ListRow
        title={list.name}
        caption={details.join(' · ')}
        badge={
          errorCount > 0 && (
            <Badge
              tone="danger"
              label={t('priceLists.errorCount', { count: errorCount })}
            />
          )
        }
        hasChevron
        onPress={openList}
      />
    </ContextMenu>
  );
}

export function SavedListsCard({ lists }) {
  const { t } = useTextContext();
  return (
    <Card icon="file-table-outline" title={t('priceLists.savedLists')} isList>
      {lists.map(list => (
        <SavedListRow key={list.id} list={list} />
      ))}
    </Card>
  );
}
