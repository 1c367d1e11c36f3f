import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components';
import { describeRateSource } from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { spacing } from '../../theme';

function FinePrint({ children }) {
  return (
    <AppText color="secondaryText" numberOfLines={1} style={styles.text}>
      {children}
    </AppText>
  );
}

/** A rate's source, the source's own date and the check date, in brief. */
export function RateProvenance({ rate }) {
  const { source, sourceDate, checked } = describeRateSource(
    rate,
    useTextContext(),
  );
  return (
    <View style={styles.container}>
      <FinePrint>{source}</FinePrint>
      <View style={styles.dates}>
        {sourceDate && <FinePrint>{sourceDate}</FinePrint>}
        <FinePrint>{checked}</FinePrint>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 1, marginTop: 2 },
  dates: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  text: { fontSize: 11.5 },
});
