import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Icon } from '../../components';
import { useTextContext } from '../../i18n';
import { spacing } from '../../theme';
import { usePro } from '../pro';
import { describeNoPrice } from './describeNoPrice';

/** Says why there is no price, with a button if no visible input can correct it. */
export function NoPriceMessage({ result, message, marketId, onEnterRate }) {
  const text = useTextContext();
  const navigation = useNavigation();
  const { requirePro } = usePro();

  function getRecoveryAction() {
    if (result.needsPro) {
      return {
        label: text.t('pro.unlock'),
        onPress: () => requirePro('controlStates'),
      };
    }
    const { field, params } = result.errors[0] ?? {};
    if (field === 'rate') {
      return {
        label: text.t('build.enterRate'),
        onPress: () => onEnterRate(params.rateId),
      };
    }
    if (marketId && field.startsWith('market.')) {
      return {
        label: text.t('build.editMarket'),
        onPress: () => navigation.navigate('MarketEditor', { marketId }),
      };
    }
    return null;
  }

  const recoveryAction = getRecoveryAction();
  return (
    <View style={styles.row}>
      {!recoveryAction && (
        <Icon name="information-outline" color="footerAccent" />
      )}
      <AppText
        accessibilityLiveRegion="polite"
        variant="caption"
        color="onFooter"
        maxFontSizeMultiplier={1.3}
        style={styles.message}
      >
        {message ?? describeNoPrice(result, text)}
      </AppText>
      {recoveryAction && <Button isCompact {...recoveryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
