import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { ActionSheet, Screen } from '../../../components';
import {
  getRowName,
  isValidRow,
  searchEntries,
  sortEntries,
} from '../../../domain/priceList';
import { useTextContext } from '../../../i18n';
import { useStores } from '../../../stores/AppContext';
import { DefaultsLegend } from '../rows/DefaultsLegend';
import { RowEditorSheet } from '../rows/RowEditorSheet';
import { RowTable } from '../rows/RowTable';
import { TermsSheet } from '../terms/TermsSheet';
import { ListHeaderActions } from './ListHeaderActions';
import { ListToolbar } from './ListToolbar';
import { PricingNotice } from './PricingNotice';
import { SearchBar } from './SearchBar';
import { useRowActions } from './useRowActions';

const INITIAL_VIEW = { query: '', sortOrder: 'file', showsErrorsOnly: false };

function useVisibleEntries(entries, view) {
  const query = useDeferredValue(view.query);
  const errorEntries = useMemo(
    () => entries.filter(({ row }) => !isValidRow(row)),
    [entries],
  );
  const showsErrorsOnly = view.showsErrorsOnly && errorEntries.length > 0;
  const sortedEntries = useMemo(
    () => sortEntries(showsErrorsOnly ? errorEntries : entries, view.sortOrder),
    [entries, errorEntries, showsErrorsOnly, view.sortOrder],
  );
  const visibleEntries = useMemo(
    () => searchEntries(sortedEntries, query),
    [query, sortedEntries],
  );
  return { visibleEntries, errorCount: errorEntries.length };
}

export function PricedList({ list, market, terms, entries }) {
  const { t, format } = useTextContext();
  const stores = useStores();
  const [view, setView] = useState(INITIAL_VIEW);
  const [selectedRow, setSelectedRow] = useState(null);
  const [editedRow, setEditedRow] = useState(null);
  const [isEditingTerms, setIsEditingTerms] = useState(false);
  const { visibleEntries, errorCount } = useVisibleEntries(entries, view);
  const { listActions, saveRow } = useRowActions({
    listId: list.id,
    terms,
    onEdit: setEditedRow,
  });
  const pressRow = useCallback(
    row => (isValidRow(row) ? setSelectedRow(row) : setEditedRow(row)),
    [],
  );
  const productCount = entries.length - errorCount;
  const updateView = fields => setView({ ...view, ...fields });
  const updateList = fields =>
    stores.priceLists.getState().saveList({ ...list, ...fields });
  const editTerms = () => setIsEditingTerms(true);

  // The terms keep their own market and rate, and are converted for display.
  const selectMarket = ({ id }) => updateList({ marketId: id });

  return (
    <Screen
      title={list.name}
      subtitle={t('priceLists.productCount', {
        count: productCount,
        number: format.formatNumber(productCount),
      })}
      actions={<ListHeaderActions list={list} onEditTerms={editTerms} />}
      headerContent={<SearchBar view={view} onChange={updateView} />}
      isScrollable={false}
      isFullWidth
    >
      <RowTable
        query={view.query}
        sortOrder={view.sortOrder}
        entries={visibleEntries}
        terms={terms}
        isPriced
        listActions={listActions}
        onPressRow={pressRow}
      >
        <ListToolbar
          market={market}
          terms={terms}
          errorCount={errorCount}
          showsErrorsOnly={view.showsErrorsOnly}
          onEditTerms={editTerms}
          onSelectMarket={selectMarket}
          onToggleErrors={() =>
            updateView({ showsErrorsOnly: !view.showsErrorsOnly })
          }
        />
        <PricingNotice
          entries={entries}
          market={market}
          terms={terms}
          onEditTerms={editTerms}
        />
        <DefaultsLegend rows={list.rows} terms={terms} />
      </RowTable>
      {selectedRow && (
        <ActionSheet
          isOpen
          title={getRowName(selectedRow)}
          subtitle={format.formatPack(selectedRow)}
          actions={listActions(selectedRow)}
          onClose={() => setSelectedRow(null)}
        />
      )}
      {editedRow && (
        <RowEditorSheet
          row={editedRow}
          currency={terms.buyCurrency}
          onSave={saveRow}
          onClose={() => setEditedRow(null)}
        />
      )}
      {isEditingTerms && (
        <TermsSheet
          list={list}
          market={market}
          terms={terms}
          onSave={updateList}
          onClose={() => setIsEditingTerms(false)}
        />
      )}
    </Screen>
  );
}
