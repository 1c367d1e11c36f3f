import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Icon } from '../../components';
import { useTextContext } from '../../i18n';
import { spacing } from '../../theme';
import { usePro } from '../pro';
import { describeNoPrice } from './describeNoPrice';

/** Says why there is no price, with the remedy if no input on Build holds it. */
export function NoPriceMessage({ result, marketId, onEnterRate }) {
  const text = useTextContext();
  const navigation = useNavigation();
  const { requirePro } = usePro();

  function getRemedy() {
    if (result.needsPro) {
      return {
        label: text.t('pro.unlock'),
        onPress: () => requirePro('controlStates'),
      };
    }
    const [{ field, params }] = result.errors;
    if (field === 'rate') {
      return {
        label: text.t('build.enterRate'),
        onPress: () => onEnterRate(params.rateId),
      };
    }
    if (field.startsWith('market.')) {
      return {
        label: text.t('build.editMarket'),
        onPress: () => navigation.navigate('MarketEditor', { marketId }),
      };
    }
    return null;
  }

  const remedy = getRemedy();
  return (
    <View style={styles.row}>
      {!remedy && <Icon name="information-outline" color="footerAccent" />}
      <AppText
        accessibilityLiveRegion="polite"
        variant="caption"
        color="onFooter"
        maxFontSizeMultiplier={1.3}
        style={styles.message}
      >
        {describeNoPrice(result, text)}
      </AppText>
      {remedy && <Button isCompact {...remedy} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
