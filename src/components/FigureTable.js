import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStylesHook, spacing } from '../theme';
import { AppText } from './AppText';
import { getColumnWidths } from './getColumnWidths';
import { LabeledFigures } from './LabeledFigures';
import { Touchable } from './Touchable';

// The screen's and the card's horizontal padding, until the table is measured.
const ESTIMATED_INSET = 54;

function FigureRow({ row, labels, columnWidths }) {
  const styles = useStyles();
  const { title, caption, badge, figures, isCurrent, onPress, trailing } = row;
  const Container = onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Container
        accessible
        accessibilityHint={figures && labels.join(', ')}
        aria-current={isCurrent}
        onPress={onPress}
        style={styles.content}
      >
        <View style={styles.columns}>
          <AppText
            variant="strong"
            color={isCurrent ? 'accentText' : 'text'}
            style={styles.fill}
          >
            {title}
          </AppText>
          {columnWidths &&
            figures?.map((figure, index) => (
              <AppText
                key={labels[index]}
                variant={index === figures.length - 1 ? 'figure' : 'body'}
                style={[
                  styles.cell,
                  styles.figure,
                  { minWidth: columnWidths[index] },
                ]}
              >
                {figure}
              </AppText>
            ))}
        </View>
        <View style={styles.captionLine}>
          {caption ? (
            <AppText
              variant="caption"
              color="secondaryText"
              style={styles.caption}
            >
              {caption}
            </AppText>
          ) : null}
          {badge}
        </View>
        {figures && !columnWidths && (
          <View style={styles.stackedFigures}>
            <LabeledFigures labels={labels} figures={figures} />
          </View>
        )}
      </Container>
      {trailing}
    </View>
  );
}

/**
 * A table of `rows`: `{ key, title, caption, badge, figures, isCurrent, onPress,
 * trailing }`. `figures` are strings that match `labels`; the last is the main
 * one. Where the columns do not fit, the figures move below their title.
 */
export function FigureTable({ titleLabel, labels, rows }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const [tableWidth, setTableWidth] = useState(width - ESTIMATED_INSET);
  const columnWidths = getColumnWidths({
    labels,
    rows: rows.filter(row => row.figures),
    tableWidth,
    fontScale,
  });
  return (
    <View onLayout={event => setTableWidth(event.nativeEvent.layout.width)}>
      <View aria-hidden style={styles.header}>
        <AppText variant="label" color="secondaryText" style={styles.fill}>
          {titleLabel}
        </AppText>
        {columnWidths?.map((minWidth, index) => (
          <AppText
            key={labels[index]}
            variant="label"
            color="secondaryText"
            style={[styles.cell, { minWidth }]}
          >
            {labels[index]}
          </AppText>
        ))}
      </View>
      {rows.map(row => (
        <FigureRow
          key={row.key}
          row={row}
          labels={labels}
          columnWidths={columnWidths}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  header: { flexDirection: 'row', paddingTop: 10, paddingBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  content: { flex: 1, justifyContent: 'center', paddingVertical: spacing.md },
  columns: { flexDirection: 'row', alignItems: 'baseline' },
  captionLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
    marginTop: 3,
  },
  caption: { flexShrink: 1 },
  fill: { flex: 1 },
  figure: { fontSize: 14 },
  stackedFigures: { marginTop: spacing.sm },
  cell: { textAlign: 'right' },
}));
