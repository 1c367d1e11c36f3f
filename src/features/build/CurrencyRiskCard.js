import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ListRow } from '../../components';
import { getFxSensitivity } from '../../domain/pricing';
import { useFormat } from '../../i18n';
import { BuildDecimalInput } from './BuildDecimalInput';
import { useBuildValue, useMarket } from './useBuildField';
import { withDeferredPricing } from './withDeferredPricing';

function SensitivityRows({ input, result }) {
  const { t } = useTranslation();
  const format = useFormat();
  const sensitivity = result.ok && getFxSensitivity(input);
  if (!sensitivity) {
    return null;
  }
  return (
    <View>
      {['higher', 'lower'].map(direction => (
        <ListRow
          key={direction}
          title={t(`build.sensitivity.${direction}`, {
            currency: input.build.buyCurrency,
            percent: format.formatPercent(sensitivity.percent),
          })}
          caption={t(`build.sensitivity.${input.build.outlet}`, {
            rate: format.formatNumber(sensitivity[direction].fxRate, {
              maxDecimals: 6,
            }),
          })}
          value={format.formatMoney(
            sensitivity[direction].price,
            result.currency,
          )}
        />
      ))}
    </View>
  );
}

const LiveSensitivityRows = withDeferredPricing(SensitivityRows);

export function CurrencyRiskCard() {
  const { t } = useTranslation();
  const buyCurrency = useBuildValue('buyCurrency');
  if (buyCurrency === useMarket().currency) {
    return null;
  }
  return (
    <Card icon="chart-line-variant" title={t('build.currencyRisk')}>
      <BuildDecimalInput
        field="fxBufferPercent"
        label={t('build.fxBuffer')}
        hint={t('build.fxBufferHint')}
        placeholder={t('common.optional')}
        suffix="%"
      />
      <LiveSensitivityRows />
    </Card>
  );
}
