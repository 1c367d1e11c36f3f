import { useNavigation } from '@react-navigation/native';
import {
  Badge,
  Button,
  Card,
  ContextMenu,
  ListRow,
  MessageView,
  Notice,
  SearchInput,
  showTab,
} from '../../components';
import { useTextContext } from '../../i18n';
import { useAppStore } from '../../stores/AppContext';
import { describeSupplierTerms } from './describeSupplierTerms';
import { useSupplierActions } from './useSupplierActions';
import { useSupplierSearch } from './useSupplierSearch';

function SupplierRow({ supplier, hasDivider }) {
  const text = useTextContext();
  const { t } = text;
  const navigation = useNavigation();
  const { applySupplier, deleteSupplier } = useSupplierActions();
  const hasMarket = useAppStore('build', state => state.market !== null);
  const isApplied = useAppStore(
    'build',
    state => state.build.supplierId === supplier.id,
  );

  function applyTerms() {
    applySupplier(supplier);
    showTab(navigation, 'Build');
  }

  function editSupplier() {
    navigation.navigate('SupplierEditor', { supplierId: supplier.id });
  }

  const menuActions = [
    ...(hasMarket ? [{ title: t('common.apply'), onPress: applyTerms }] : []),
    { title: t('common.edit'), onPress: editSupplier },
    {
      title: t('common.delete'),
      isDestructive: true,
      onPress: () => deleteSupplier(supplier),
    },
  ];
  return (
    <ContextMenu actions={menuActions}>
      <ListRow
        title={supplier.name}
        caption={describeSupplierTerms(supplier, text)}
        badge={
          isApplied && <Badge tone="accent" label={t('suppliers.inUse')} />
        }
        hasDivider={hasDivider}
        accessibilityHint={t('suppliers.edit')}
        onPress={editSupplier}
        trailing={
          hasMarket && (
            <Button
              label={t('common.apply')}
              aria-label={t('suppliers.applyName', { name: supplier.name })}
              variant="secondary"
              isCompact
              onPress={applyTerms}
            />
          )
        }
      />
    </ContextMenu>
  );
}

export function SupplierList({ onAdd }) {
  const { t } = useTextContext();
  const { query, setQuery, hasSuppliers, isSearchable, matches } =
    useSupplierSearch();

  if (!hasSuppliers) {
    return (
      <MessageView
        icon="truck-outline"
        title={t('suppliers.empty.title')}
        message={t('suppliers.empty.message')}
      >
        <Button label={t('suppliers.new')} icon="plus" onPress={onAdd} />
      </MessageView>
    );
  }
  return (
    <>
      {isSearchable && (
        <SearchInput
          label={t('common.search')}
          value={query}
          onChange={setQuery}
        />
      )}
      {matches.length === 0 ? (
        <Notice message={t('common.noMatches')} />
      ) : (
        <Card isList>
          {matches.map((supplier, index) => (
            <SupplierRow
              key={supplier.id}
              supplier={supplier}
              hasDivider={index > 0}
            />
          ))}
        </Card>
      )}
    </>
  );
}
