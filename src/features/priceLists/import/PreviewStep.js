import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, MessageView, Notice, Screen } from '../../../components';
import { correctRow, isValidRow } from '../../../domain/priceList';
import { useTextContext } from '../../../i18n';
import { spacing } from '../../../theme';
import { DefaultsLegend } from '../rows/DefaultsLegend';
import { RowEditorSheet } from '../rows/RowEditorSheet';
import { RowTable } from '../rows/RowTable';
import { useSaveImport } from './useSaveImport';

/** Makes the back button and gesture return to the mapping step instead of leaving the import. */
function useBackToMapping(onBack) {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) =>
    action.type === 'REPLACE' ? navigation.dispatch(action) : onBack(),
  );
}

function useEntriesByFilter(preview, corrections) {
  return useMemo(() => {
    const rows = preview.rows.map(row =>
      corrections[row.rowNumber]
        ? correctRow(row, corrections[row.rowNumber])
        : row,
    );
    const all = rows.map(row => ({ row }));
    return {
      rows,
      all,
      errors: all.filter(({ row }) => !isValidRow(row)),
      skipped: preview.skippedRows.map(row => ({ row, isSkipped: true })),
    };
  }, [corrections, preview]);
}

export function PreviewStep({ draft, market, preview, onEdit, onBack }) {
  const { t, format } = useTextContext();
  const saveImport = useSaveImport();
  const { rows, ...entriesByFilter } = useEntriesByFilter(
    preview,
    draft.corrections,
  );
  const [selectedFilter, setSelectedFilter] = useState('all');
  const [editedRow, setEditedRow] = useState(null);
  const listActions = useCallback(
    row => [
      { title: t('priceLists.editRow'), onPress: () => setEditedRow(row) },
    ],
    [t],
  );
  useBackToMapping(onBack);

  const filters = Object.keys(entriesByFilter).filter(
    key => entriesByFilter[key].length > 0,
  );
  const filter = filters.includes(selectedFilter) ? selectedFilter : 'all';
  const errorCount = entriesByFilter.errors.length;
  const count = rows.length - errorCount;
  const headerProps = {
    title: t('priceLists.import.previewTitle'),
    subtitle: t('priceLists.import.steps.preview'),
  };

  function saveCorrection({ rowNumber }, changes) {
    const correction = { ...draft.corrections[rowNumber], ...changes };
    onEdit({
      ...draft,
      corrections: { ...draft.corrections, [rowNumber]: correction },
    });
  }

  if (rows.length === 0) {
    return (
      <Screen {...headerProps}>
        <MessageView
          icon="table-search"
          title={t('priceLists.import.noProducts.title')}
          message={t('priceLists.import.noProducts.message')}
        >
          <Button
            label={t('priceLists.import.noProducts.action')}
            onPress={onBack}
          />
        </MessageView>
      </Screen>
    );
  }
  return (
    <Screen
      {...headerProps}
      isScrollable={false}
      isFullWidth
      footer={
        <Button
          label={t('priceLists.import.priceProducts', {
            count,
            number: format.formatNumber(count),
          })}
          isDisabled={count === 0}
          onPress={() => saveImport({ draft, market, rows })}
        />
      }
    >
      <RowTable
        entries={entriesByFilter[filter]}
        terms={draft.terms}
        listActions={listActions}
        onPressRow={setEditedRow}
      >
        <View style={styles.filters}>
          {filters.map(key => (
            <Chip
              key={key}
              label={t(`priceLists.import.filters.${key}`, {
                number: format.formatNumber(entriesByFilter[key].length),
              })}
              isSelected={key === filter}
              onPress={() => setSelectedFilter(key)}
            />
          ))}
        </View>
        {filter === 'skipped' && (
          <Notice message={t('priceLists.import.skippedHint')} />
        )}
        {filter !== 'skipped' && errorCount > 0 && (
          <Notice
            tone="warning"
            message={t('priceLists.import.errorsHint', { count: errorCount })}
          />
        )}
        {filter === 'all' && <DefaultsLegend rows={rows} terms={draft.terms} />}
      </RowTable>
      {editedRow && (
        <RowEditorSheet
          row={editedRow}
          currency={draft.terms.buyCurrency}
          onSave={saveCorrection}
          onClose={() => setEditedRow(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
