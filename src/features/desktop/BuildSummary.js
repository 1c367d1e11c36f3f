import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, ListRow, RateBadge, showTab } from '../../components';
import { getMarketName } from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { spacing } from '../../theme';
import { describeNoPrice } from '../build/describeNoPrice';
import { describeOutletPrices } from '../build/describeOutletPrices';
import { useCopyPrice } from '../build/useCopyPrice';
import { withDeferredPricing } from '../build/withDeferredPricing';

function SummaryPrices({ result, build }) {
  const text = useTextContext();
  const copyPrice = useCopyPrice();
  const rows = [
    { key: 'case', title: text.t('common.case'), price: result.casePrice },
    {
      key: 'bottle',
      title: text.t('common.bottle'),
      price: result.bottlePrice,
    },
    ...describeOutletPrices(result, build, text),
  ];
  return (
    <View>
      {rows.map(({ key, title, price }) => (
        <ListRow
          key={key}
          title={title}
          value={text.format.formatMoney(price, result.currency)}
          onPress={() => copyPrice(price, result.currency)}
        />
      ))}
    </View>
  );
}

function Summary({ input: { build, market }, result }) {
  const text = useTextContext();
  const navigation = useNavigation();
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <AppText variant="heading">
          {build.productName.trim() || text.t('build.newBuild')}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {getMarketName(market, text)}
          {result.ok && ` · ${text.format.formatPack(build)}`}
        </AppText>
        <RateBadge badge={result.badge} />
      </View>
      {result.ok ? (
        <SummaryPrices result={result} build={build} />
      ) : (
        <AppText color="secondaryText">{describeNoPrice(result, text)}</AppText>
      )}
      <Button
        label={text.t('desktop.editBuild')}
        icon="pencil-outline"
        variant="secondary"
        isCompact
        onPress={() => showTab(navigation, 'Build')}
      />
    </View>
  );
}

/** The current build's prices, which stay in view beside any screen. */
export const BuildSummary = withDeferredPricing(Summary);

const styles = StyleSheet.create({
  summary: { gap: spacing.md, padding: spacing.xs },
  heading: { alignItems: 'flex-start', gap: 2 },
});
