import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Card } from '../../components';
import { getDefaultServingMl } from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { useAppStore } from '../../stores/AppContext';
import { BuildDecimalInput } from './BuildDecimalInput';
import { describeNoPrice } from './describeNoPrice';
import { OutletPriceRows } from './OutletPriceRows';
import { isWarning, ResultNotices } from './ResultNotices';
import { useBuildValue, useMarket } from './useBuildField';
import { withDeferredPricing } from './withDeferredPricing';

function describeSalesTax({ salesTax }, { t, format }) {
  return salesTax
    ? t(`build.includesTax.${salesTax.kind}`, {
        percent: format.formatPercent(salesTax.percent),
      })
    : t('build.excludesSalesTax');
}

function OutletPrices({ input, result }) {
  const text = useTextContext();
  if (!result.ok) {
    return (
      <AppText color="secondaryText">{describeNoPrice(result, text)}</AppText>
    );
  }
  return (
    <>
      <ResultNotices
        notices={result.notices.filter(notice => !isWarning(notice))}
      />{' '}
      <View>
        <OutletPriceRows build={input.build} result={result} />
        <AppText variant="caption" color="secondaryText">
          {describeSalesTax(result, text)}
        </AppText>
      </View>
    </>
  );
}

const LiveOutletPrices = withDeferredPricing(OutletPrices);

function ServingInput() {
  const { t, format } = useTextContext();
  const defaultServingMl = useAppStore(
    'build',
    ({ build, market }) => market && getDefaultServingMl(build, market),
  );
  return (
    <BuildDecimalInput
      field="servingMl"
      label={t(`build.servingSize.${useBuildValue('category')}`)}
      placeholder={format.formatNumber(defaultServingMl)}
      suffix={t('build.millilitres')}
    />
  );
}

export function OutletPricesCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const marketId = useMarket().id;
  const outlet = useBuildValue('outlet');
  const isList = outlet === 'list';
  return (
    <Card
      icon={isList ? 'glass-wine' : 'storefront-outline'}
      title={t(`build.outletPrices.${outlet}`)}
      accessory={
        <Button
          label={t(`build.editOutlet.${outlet}`)}
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('MarketEditor', { marketId })}
        />
      }
    >
      {isList && <ServingInput />}
      <LiveOutletPrices />
    </Card>
  );
}
