import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  ActionSheet,
  Button,
  LoadingView,
  MessageView,
  SearchInput,
  showTab,
} from '../../components';
import { getProductName } from '../../domain/pricing';
import { useAppStore } from '../../stores/AppContext';
import { spacing } from '../../theme';
import { ProLockedView, usePro } from '../pro';
import { HistoryRow } from './HistoryRow';
import { PriceChangeSheet } from './PriceChangeSheet';
import { useEntryActions } from './useEntryActions';
import { useHistoryEntryIds } from './useHistoryEntries';

// Without this, FlashList keeps the first row in view and hides a new one above it.
const UNANCHORED_POSITION = { disabled: true };

function NoMatchesView({ isSearching }) {
  const { t } = useTranslation();
  return isSearching ? (
    <LoadingView message={t('history.searching')} />
  ) : (
    <MessageView
      icon="magnify"
      title={t('history.noMatches.title')}
      message={t('history.noMatches.message')}
    />
  );
}

function EntryList({ isCompact }) {
  const { t } = useTranslation();
  const actions = useEntryActions();
  const [query, setQuery] = useState('');
  const [menuEntry, setMenuEntry] = useState(null);
  const { entryIds, isSearching } = useHistoryEntryIds(useDeferredValue(query));
  const listRef = useRef(null);

  function changeQuery(nextQuery) {
    setQuery(nextQuery);
    listRef.current.scrollToTop({ animated: false });
  }

  return (
    <View style={styles.fill}>
      <View style={styles.search}>
        <SearchInput
          label={t('history.search')}
          value={query}
          onChange={changeQuery}
        />
      </View>
      <FlashList
        ref={listRef}
        data={entryIds}
        keyExtractor={entryId => entryId}
        renderItem={({ item }) => (
          <HistoryRow
            entryId={item}
            isCompact={isCompact}
            actions={actions}
            onShowActions={setMenuEntry}
          />
        )}
        ListEmptyComponent={<NoMatchesView isSearching={isSearching} />}
        maintainVisibleContentPosition={UNANCHORED_POSITION}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={isCompact ? undefined : styles.rows}
      />
      {menuEntry && (
        <ActionSheet
          isOpen
          title={getProductName(menuEntry.buildSnapshot, { t })}
          actions={actions.listMenuActions(menuEntry)}
          onClose={() => setMenuEntry(null)}
        />
      )}
      {actions.priceChange && (
        <PriceChangeSheet
          priceChange={actions.priceChange}
          onRestoreMarket={actions.restoreMarket}
          onClose={actions.showBuild}
        />
      )}
    </View>
  );
}

function EmptyHistoryView({ isCompact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageView
      icon="history"
      title={t('history.empty.title')}
      message={t('history.empty.message')}
    >
      {!isCompact && (
        <Button
          label={t('history.empty.action')}
          onPress={() => showTab(navigation, 'Build')}
        />
      )}
    </MessageView>
  );
}

/** The searchable history. `isCompact` fits it to the desktop side column. */
export function HistoryList({ isCompact }) {
  const { isPro } = usePro();
  const hasEntries = useAppStore(
    'history',
    state => isPro && state.listEntryIds().length > 0,
  );
  if (hasEntries) {
    return <EntryList isCompact={isCompact} />;
  }
  return (
    <ScrollView contentContainerStyle={styles.message}>
      {isPro ? (
        <EmptyHistoryView isCompact={isCompact} />
      ) : (
        <ProLockedView feature="history" />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  message: { flexGrow: 1 },
  search: { padding: spacing.md },
  rows: { paddingHorizontal: spacing.md },
});
