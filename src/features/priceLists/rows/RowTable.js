import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components';
import { createStylesHook, spacing, useLayout } from '../../../theme';
import { RowItem } from './RowItem';
import {
  ROW_NUMBER_WIDTH,
  getColumnStyle,
  selectColumns,
} from './tableColumns';

const getKey = ({ row }) => String(row.rowNumber);
const getItemType = ({ row }) => row.status;
// Sorting and searching reorder the rows, and the list should not follow its first visible one.
const FIXED_SCROLL_POSITION = { disabled: true };

function TableHeader({ columns, isPriced, terms }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getLabel = key =>
    t(`priceLists.columns.${key === 'outletPrice' ? terms.outlet : key}`);
  const renderLabel = (key, style) => (
    <AppText
      key={key}
      variant="label"
      color="secondaryText"
      numberOfLines={1}
      style={style}
    >
      {getLabel(key)}
    </AppText>
  );
  return (
    <View style={styles.tableHeader}>
      {columns && renderLabel('row', styles.rowNumber)}
      {renderLabel('product', styles.fill)}
      {columns
        ? columns.map(key => renderLabel(key, getColumnStyle(key)))
        : renderLabel(isPriced ? 'outletPrice' : 'cost')}
    </View>
  );
}

/**
 * The rows of a price list: stacked on a phone, and in columns on a wide window.
 * `entries` are `{ row, result, isSkipped }`, and `children` go above them.
 * `listActions(row)` returns the row's context menu. A new `query` or `sortOrder`
 * restarts the table from its top.
 */
export function RowTable({
  entries,
  terms,
  isPriced,
  listActions,
  onPressRow,
  query,
  sortOrder,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const listRef = useRef(null);
  const { isLargeText } = useLayout();
  const [tableWidth, setTableWidth] = useState(0);
  const columns = useMemo(
    () => (isLargeText ? null : selectColumns({ isPriced, tableWidth })),
    [isLargeText, isPriced, tableWidth],
  );
  const renderItem = useCallback(
    ({ item }) => (
      <RowItem
        entry={item}
        terms={terms}
        columns={columns}
        listActions={listActions}
        onPress={onPressRow}
      />
    ),
    [columns, listActions, onPressRow, terms],
  );
  const hasProducts = entries.length > 0 && !entries[0].isSkipped;
  const header = (
    <>
      <View style={styles.introduction}>{children}</View>
      {hasProducts && (
        <TableHeader columns={columns} isPriced={isPriced} terms={terms} />
      )}
    </>
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <View
      style={styles.fill}
      onLayout={event => setTableWidth(event.nativeEvent.layout.width)}
    >
      {/* Where there is room for columns, their labels stay in view. */}
      {columns && header}
      <FlashList
        key={sortOrder}
        ref={listRef}
        data={entries}
        keyExtractor={getKey}
        getItemType={getItemType}
        renderItem={renderItem}
        maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={columns ? null : header}
        ListEmptyComponent={
          <AppText color="secondaryText" style={styles.empty}>
            {t('common.noMatches')}
          </AppText>
        }
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  introduction: {
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.card,
  },
  tableHeader: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  rowNumber: { width: ROW_NUMBER_WIDTH },
  fill: { flex: 1 },
  empty: { padding: spacing.xl, textAlign: 'center' },
}));
