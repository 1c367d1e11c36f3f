import { memo } from 'react';
import { View } from 'react-native';
import { AppText, ContextMenu, Icon, Touchable } from '../../../components';
import { getRowName, isValidRow } from '../../../domain/priceList';
import { useTextContext } from '../../../i18n';
import { createStylesHook, spacing } from '../../../theme';
import { describeRowErrors } from './describeRowErrors';
import { ProductRow } from './ProductRow';
import { ROW_NUMBER_WIDTH } from './tableColumns';

function ErrorRow({ row }) {
  const text = useTextContext();
  const styles = useStyles();
  return (
    <>
      <View style={styles.body}>
        <AppText variant="strong" numberOfLines={3}>
          {getRowName(row) || row.sourceText}
        </AppText>
        <AppText variant="caption" color="danger">
          {text.t('priceLists.rowNumber', { number: row.rowNumber })}
          {': '}
          {describeRowErrors(row, text)}
        </AppText>
      </View>
      <Icon name="pencil-outline" size={17} color="danger" />
      <AppText variant="action" color="danger">
        {text.t('priceLists.fix')}
      </AppText>
    </>
  );
}

function SkippedRow({ row }) {
  const { t } = useTextContext();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="secondaryText">
        {t('priceLists.rowNumber', { number: row.rowNumber })}
      </AppText>
      <AppText numberOfLines={2} style={styles.body}>
        {row.text}
      </AppText>
    </View>
  );
}

/** One entry of RowTable: a valid row, an error row, or a row that was skipped. */
export const RowItem = memo(
  ({ entry, terms, columns, listActions, onPress }) => {
    const styles = useStyles();
    const { row, result, isSkipped } = entry;
    if (isSkipped) {
      return <SkippedRow row={row} />;
    }
    const isValid = isValidRow(row);
    return (
      <ContextMenu actions={listActions(row)}>
        <Touchable
          onPress={() => onPress(row)}
          style={[styles.row, !isValid && styles.errorRow]}
        >
          {columns && (
            <AppText
              variant="caption"
              color="secondaryText"
              style={styles.rowNumber}
            >
              {row.rowNumber}
            </AppText>
          )}
          {isValid ? (
            <ProductRow
              row={row}
              result={result}
              terms={terms}
              columns={columns}
            />
          ) : (
            <ErrorRow row={row} />
          )}
        </Touchable>
      </ContextMenu>
    );
  },
);

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  errorRow: { backgroundColor: colors.dangerTint },
  rowNumber: { width: ROW_NUMBER_WIDTH, fontVariant: ['tabular-nums'] },
  body: { flex: 1, gap: 2 },
}));
