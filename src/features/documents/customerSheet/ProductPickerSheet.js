import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, SearchInput, Sheet } from '../../../components';
import { useTextContext } from '../../../i18n';
import { spacing } from '../../../theme';
import { CheckboxRow } from './CheckboxRow';

export function describeSelectionCount(source, selection, { t, format }) {
  return t('documents.sheet.selectionCount', {
    selected: format.formatNumber(selection.getSelectedIds(source).size),
    total: format.formatNumber(source.itemIds.length),
  });
}

function ProductRow({ source, itemId, ...checkboxProps }) {
  const item = useMemo(() => source.describeItem(itemId), [source, itemId]);
  return item ? <CheckboxRow {...item} {...checkboxProps} /> : null;
}

function ProductPicker({ source, selection }) {
  const { t, format } = useTextContext();
  const [query, setQuery] = useState('');
  const appliedQuery = useDeferredValue(query.trim());
  const itemIds = useMemo(
    () => (appliedQuery ? source.searchItemIds(appliedQuery) : source.itemIds),
    [source, appliedQuery],
  );
  const selectedIds = selection.getSelectedIds(source);

  return (
    <>
      <SearchInput
        label={t('common.search')}
        value={query}
        onChange={setQuery}
      />
      <View style={styles.list}>
        {itemIds.length > 0 && (
          <CheckboxRow
            title={t(
              appliedQuery
                ? 'documents.sheet.allMatches'
                : 'documents.sheet.allProducts',
              {
                total: format.formatNumber(itemIds.length),
              },
            )}
            isChecked={itemIds.every(id => selectedIds.has(id))}
            onChange={isChecked =>
              selection.setSelected(source, itemIds, isChecked)
            }
          />
        )}
        <FlashList
          data={itemIds}
          extraData={selectedIds}
          keyExtractor={String}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={
            <AppText color="secondaryText" style={styles.empty}>
              {t('common.noMatches')}
            </AppText>
          }
          renderItem={({ item: itemId }) => (
            <ProductRow
              source={source}
              itemId={itemId}
              isChecked={selectedIds.has(itemId)}
              onChange={isChecked =>
                selection.setSelected(source, [itemId], isChecked)
              }
            />
          )}
        />
      </View>
    </>
  );
}

/** Searches and selects the products of `source`. It is open while there is one. */
export function ProductPickerSheet({ source, selection, onClose }) {
  const text = useTextContext();
  return source ? (
    <Sheet
      isOpen
      isScrollable={false}
      title={source.name}
      subtitle={describeSelectionCount(source, selection, text)}
      footer={<Button label={text.t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <ProductPicker source={source} selection={selection} />
    </Sheet>
  ) : null;
}

const styles = StyleSheet.create({
  // A fixed height stops the search field moving while the list is filtered.
  list: { flexShrink: 1, height: 460, marginBottom: -spacing.lg },
  empty: { padding: spacing.xl, textAlign: 'center' },
});
