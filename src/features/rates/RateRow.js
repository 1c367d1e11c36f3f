import { View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components';
import { describeSchedule } from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { createStylesHook, spacing } from '../../theme';
import {
  describeRowAmount,
  describeRowCost,
  describeRowTitle,
} from './describeRateRow';
import { RateProvenance } from './RateProvenance';
import { RateRowBadges } from './RateRowBadges';

function RowContent({ row, currency, isApplied }) {
  const text = useTextContext();
  const styles = useStyles();
  const cost = describeRowCost(row, currency, text);
  const isCharged = isApplied && row.status === 'charged';
  return (
    <View style={styles.body}>
      <View style={styles.titleLine}>
        <View style={styles.titleGroup}>
          <AppText variant="strong" style={styles.title}>
            {describeRowTitle(row, text)}
          </AppText>
          <RateRowBadges row={row} />
        </View>
        {cost && (
          <AppText
            variant="figure"
            color={isCharged ? 'text' : 'secondaryText'}
          >
            {cost}
          </AppText>
        )}
      </View>
      <AppText
        variant="caption"
        color={row.status === 'missing' ? 'danger' : 'text'}
      >
        {row.option && `${describeSchedule(row.schedule, text)}: `}
        {describeRowAmount(row, text)}
      </AppText>
      {row.status === 'skipped' && (
        <AppText variant="caption" color="accentText">
          {text.t(`rates.skipped.${row.skippedBecause}`)}
        </AppText>
      )}
      {row.rates
        .filter(rate => !rate.isOverride)
        .map(rate => (
          <RateProvenance key={rate.id} rate={rate} />
        ))}
    </View>
  );
}

/**
 * One rate of the picker. A press applies it or, once it is applied, opens its
 * details. The button at the start switches it on and off.
 */
export function RateRow({ row, currency, isApplied, onToggle, onOpen }) {
  const text = useTextContext();
  const styles = useStyles();
  const name = describeRowTitle(row, text);
  const isFixed = isApplied && row.isAutomatic;
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={name}
        aria-checked={isApplied}
        isDisabled={isFixed}
        onPress={() => onToggle(row, !isApplied)}
        style={styles.checkbox}
      >
        <Icon
          name={isApplied ? 'check-circle' : 'plus-circle-outline'}
          size={24}
          color={isApplied ? 'accentText' : 'secondaryText'}
        />
      </Touchable>
      <Touchable
        accessibilityHint={text.t(
          isApplied ? 'rates.openHint' : 'rates.applyHint',
        )}
        onPress={() => (isApplied ? onOpen(row) : onToggle(row, true))}
        style={styles.content}
      >
        <RowContent row={row} currency={currency} isApplied={isApplied} />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  checkbox: {
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -spacing.sm,
  },
  content: { flex: 1, paddingVertical: spacing.md },
  body: { gap: 3 },
  titleLine: { flexDirection: 'row', gap: spacing.sm },
  titleGroup: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  title: { flexShrink: 1 },
}));
