import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { matchesSearch } from '../domain/text';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { OptionRow } from './OptionRow';
import { SearchInput } from './SearchInput';
import { Sheet } from './Sheet';

const SEARCHABLE_OPTION_COUNT = 12;

function OptionList({ title, options, value, onSelect }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isSearchable = options.length >= SEARCHABLE_OPTION_COUNT;
  const matchingOptions = options.filter(option =>
    matchesSearch(`${option.label} ${option.caption ?? ''}`, query),
  );
  return (
    <>
      {isSearchable && (
        <SearchInput
          label={t('common.search')}
          value={query}
          onChange={setQuery}
        />
      )}
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={matchingOptions}
        keyExtractor={option => String(option.value)}
        initialNumToRender={SEARCHABLE_OPTION_COUNT}
        keyboardShouldPersistTaps="handled"
        style={isSearchable ? styles.searchableList : styles.list}
        ListEmptyComponent={
          <AppText color="secondaryText" style={styles.empty}>
            {t('common.noMatches')}
          </AppText>
        }
        renderItem={({ item: { value: optionValue, ...rowProps } }) => (
          <OptionRow
            {...rowProps}
            isSelected={optionValue === value}
            onPress={() => onSelect(optionValue)}
          />
        )}
      />
    </>
  );
}

/** `options` are `{ value, label, caption, detail, badge }`. */
export function OptionSheet({ options, value, onChange, ...sheetProps }) {
  function selectOption(nextValue) {
    sheetProps.onClose();
    if (nextValue !== value) {
      onChange(nextValue);
    }
  }
  return (
    <Sheet isScrollable={false} {...sheetProps}>
      <OptionList
        title={sheetProps.title}
        options={options}
        value={value}
        onSelect={selectOption}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  // A fixed height stops the search field moving while the list is filtered.
  searchableList: { flexGrow: 0, height: 420 },
  empty: { padding: spacing.xl, textAlign: 'center' },
});
