import { View } from 'react-native';
import { AppText } from '../../components';
import { useTextContext } from '../../i18n';
import { createStylesHook, radii, spacing } from '../../theme';
import { describeRowAmount, describeRowCost } from './describeRateRow';
import { RateRowBadges } from './RateRowBadges';

/** A rate's amount and its cost on the case, at the top of its details. */
export function RateSummary({ row, currency }) {
  const text = useTextContext();
  const styles = useStyles();
  const cost = describeRowCost(row, currency, text);
  return (
    <View style={styles.summary}>
      <View accessible style={styles.amount}>
        <AppText variant="label" color="secondaryText">
          {text.t('rates.amount')}
        </AppText>
        <AppText variant="heading">{describeRowAmount(row, text)}</AppText>
        <View style={styles.badges}>
          <RateRowBadges row={row} />
        </View>
      </View>
      {cost && (
        <View accessible style={styles.cost}>
          <AppText variant="label" color="secondaryText">
            {text.t('rates.thisCase')}
          </AppText>
          <AppText variant="display" color="accentText">
            {cost}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.inputFill,
  },
  amount: { flexBasis: 140, flexGrow: 1, gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  cost: { alignItems: 'flex-end' },
}));
