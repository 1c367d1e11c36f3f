import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, OptionSheet, SearchInput } from '../../../components';
import { SORT_ORDERS } from '../../../domain/priceList';
import { useTextContext } from '../../../i18n';
import { spacing } from '../../../theme';

export function SearchBar({ view, onChange }) {
  const { t } = useTextContext();
  const [isSorting, setIsSorting] = useState(false);
  return (
    <View style={styles.row}>
      <View style={styles.search}>
        <SearchInput
          label={t('priceLists.search')}
          value={view.query}
          onChange={query => onChange({ query })}
        />
      </View>
      <IconButton
        icon="sort"
        variant={view.sortOrder === 'file' ? 'neutral' : 'accent'}
        label={t('priceLists.sort')}
        onPress={() => setIsSorting(true)}
      />
      <OptionSheet
        isOpen={isSorting}
        title={t('priceLists.sort')}
        options={SORT_ORDERS.map(value => ({
          value,
          label: t(`priceLists.sortOrders.${value}`),
        }))}
        value={view.sortOrder}
        onChange={sortOrder => onChange({ sortOrder })}
        onClose={() => setIsSorting(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
});
