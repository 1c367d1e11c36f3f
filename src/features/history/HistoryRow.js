import { View } from 'react-native';
import {
  AppText,
  ContextMenu,
  Icon,
  IconButton,
  RateBadge,
  Touchable,
} from '../../components';
import { getMarketName, getProductName } from '../../domain/pricing';
import { joinDetails } from '../../domain/text';
import { useTextContext } from '../../i18n';
import { createStylesHook, radii, spacing, useLayout } from '../../theme';
import { listPriceLabels } from '../build/describeBuild';
import { formatSavedPrices } from './describeEntry';
import { SwipeToDelete } from './SwipeToDelete';
import { useHistoryEntry } from './useHistoryEntries';

const WIDE_COLUMN_WIDTH = 132;

function EntryFigures({ labels, figures, hasAllColumns }) {
  const styles = useStyles();
  const mainIndex = figures.length - 1;
  return figures.map(
    (figure, index) =>
      (hasAllColumns || index === mainIndex) && (
        <View
          key={labels[index]}
          style={[styles.figure, hasAllColumns && styles.wideFigure]}
        >
          <AppText variant={index === mainIndex ? 'figure' : 'body'}>
            {figure}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {labels[index]}
          </AppText>
        </View>
      ),
  );
}

function EntryRow({ entry, isCompact, actions, onShowActions }) {
  const text = useTextContext();
  const { t, format } = text;
  const styles = useStyles();
  const { isWide } = useLayout();
  const { buildSnapshot: build, marketSnapshot, results } = entry;
  const name = getProductName(build, { t });
  const details = joinDetails([
    getMarketName(marketSnapshot, text),
    !isCompact && format.formatPack(build),
  ]);
  const savedAt = format.formatDateTime(entry.savedAt);
  const labels = listPriceLabels(build.outlet, t);
  const figures = formatSavedPrices(entry, format);

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={() => actions.deleteEntry(entry)}
        onPress={() => actions.openEntry(entry)}
        style={styles.content}
      >
        <View style={styles.body}>
          <AppText variant="strong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={2}>
            {details}
          </AppText>
          <View style={styles.dateLine}>
            {entry.isAutoSaved === false && (
              <Icon name="bookmark" size={14} color="accentText" />
            )}
            <AppText variant="caption" color="secondaryText">
              {savedAt}
            </AppText>
            <RateBadge badge={results.badge} />
          </View>
        </View>
        <EntryFigures
          labels={labels}
          figures={figures}
          hasAllColumns={isWide && !isCompact}
        />
      </Touchable>
      <IconButton
        icon="dots-vertical"
        variant="plain"
        label={t('history.actionsFor', { name })}
        onPress={() => onShowActions(entry)}
      />
    </View>
  );
}

export function HistoryRow({ entryId, ...props }) {
  const styles = useStyles();
  const entry = useHistoryEntry(entryId);
  if (!entry) {
    return null;
  }
  const { actions, isCompact } = props;
  return (
    <View style={isCompact ? styles.compactFrame : styles.frame}>
      <SwipeToDelete
        itemId={entryId}
        onDelete={() => actions.deleteEntry(entry)}
      >
        <ContextMenu actions={actions.listMenuActions(entry)}>
          <EntryRow entry={entry} {...props} />
        </ContextMenu>
      </SwipeToDelete>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    overflow: 'hidden',
    marginBottom: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  compactFrame: { borderBottomWidth: 1, borderBottomColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: 14,
  },
  body: { flex: 1, gap: 2 },
  dateLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  figure: { alignItems: 'flex-end', gap: 2, maxWidth: '55%' },
  wideFigure: { minWidth: WIDE_COLUMN_WIDTH },
}));
