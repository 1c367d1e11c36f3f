import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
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
 * `entries` are `{ row, result, isSkipped }`, and `children` scroll above them.
 * `listActions(row)` returns the row's context menu.
 */
export function RowTable({
  entries,
  terms,
  isPriced,
  listActions,
  onPressRow,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDesktop, isLargeText, isWide } = useLayout();
  const columns = useMemo(
    () => selectColumns({ isDesktop, isLargeText, isPriced, isWide }),
    [isDesktop, isLargeText, isPriced, isWide],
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

  return (
    <FlashList
      data={entries}
      keyExtractor={getKey}
      getItemType={getItemType}
      renderItem={renderItem}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <>
          <View style={styles.introduction}>{children}</View>
          {hasProducts && (
            <TableHeader columns={columns} isPriced={isPriced} terms={terms} />
          )}
        </>
      }
      ListEmptyComponent={
        <AppText color="secondaryText" style={styles.empty}>
          {t('common.noMatches')}
        </AppText>
      }
    />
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
