import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, RateBadge } from '../../../components';
import { getRowName } from '../../../domain/priceList';
import { describeErrorWithField } from '../../../domain/pricing';
import { useTextContext } from '../../../i18n';
import { spacing } from '../../../theme';
import { describePrices, describeRow } from './describeRow';
import { RowValue } from './RowValue';
import { DETAIL_COLUMNS, getColumnStyle } from './tableColumns';

const SEPARATOR = ' · ';

function ProductName({ row, result }) {
  const text = useTextContext();
  return (
    <>
      <AppText variant="strong" numberOfLines={3}>
        {getRowName(row)}
      </AppText>
      {result?.ok === false && (
        <AppText variant="caption" color="danger">
          {describeErrorWithField(result.errors[0], text)}
        </AppText>
      )}
    </>
  );
}

function DetailLine({ values }) {
  const knownValues = values.filter(value => !value.isUnknown);
  return knownValues.length === 0 ? null : (
    <AppText variant="caption" color="secondaryText">
      {knownValues.map((value, index) => (
        <Fragment key={index}>
          {index > 0 && SEPARATOR}
          <RowValue value={value} />
        </Fragment>
      ))}
    </AppText>
  );
}

function StackedRow({ row, result, values, badge }) {
  const { t } = useTextContext();
  const { cost } = values;
  return (
    <>
      <View style={styles.product}>
        <ProductName row={row} result={result} />
        <DetailLine values={DETAIL_COLUMNS.map(key => values[key])} />
        {result && (
          <AppText variant="caption" color="secondaryText">
            {t('priceLists.costLine', { cost: cost.text, unit: cost.caption })}
          </AppText>
        )}
      </View>
      <View style={styles.figures}>
        <AppText variant="figure">{(values.outletPrice ?? cost).text}</AppText>
        <AppText
          variant="caption"
          color="secondaryText"
          style={styles.figureCaption}
        >
          {result?.ok && `${values.casePrice.text} ${t('common.perCase')}`}
          {!result && cost.caption}
        </AppText>
        <RateBadge badge={badge} />
      </View>
    </>
  );
}

function TableRow({ row, result, values, badge, columns }) {
  return (
    <>
      <View style={styles.product}>
        <ProductName row={row} result={result} />
        <DetailLine
          values={DETAIL_COLUMNS.filter(key => !columns.includes(key)).map(
            key => values[key],
          )}
        />
        <RateBadge badge={badge} />
      </View>
      {columns.map((key, index) => (
        <View key={key}>
          <RowValue
            value={values[key]}
            variant={index === columns.length - 1 ? 'figure' : 'caption'}
            color="text"
            style={getColumnStyle(key)}
          />
          {values[key].caption && (
            <AppText
              variant="caption"
              color="secondaryText"
              style={getColumnStyle(key)}
            >
              {values[key].caption}
            </AppText>
          )}
        </View>
      ))}
    </>
  );
}

/** The cells of a valid row. `result` is absent before the list is priced. */
export function ProductRow({ row, result, terms, columns }) {
  const text = useTextContext();
  const values = {
    ...describeRow(row, terms, text),
    ...(result && describePrices(result, terms.marketCurrency, text)),
  };
  const Layout = columns ? TableRow : StackedRow;
  return (
    <Layout
      row={row}
      result={result}
      values={values}
      badge={result?.badge}
      columns={columns}
    />
  );
}

const styles = StyleSheet.create({
  product: { flex: 1, alignItems: 'flex-start', gap: 2 },
  figures: {
    alignItems: 'flex-end',
    gap: 2,
    maxWidth: '48%',
    marginLeft: spacing.xs,
  },
  figureCaption: { textAlign: 'right' },
});
