import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Card, ListRow, RateBadge } from '../../components';
import { getDefaultServingMl } from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { useAppStore } from '../../stores/AppContext';
import { BuildDecimalInput } from './BuildDecimalInput';
import { describeNoPrice } from './describeNoPrice';
import { describeOutletPrices } from './describeOutletPrices';
import { useBuildValue, useMarket } from './useBuildField';
import { useCopyPrice } from './useCopyPrice';
import { withDeferredPricing } from './withDeferredPricing';

function describeSalesTax({ salesTax }, { t, format }) {
  return salesTax
    ? t(`build.includesTax.${salesTax.kind}`, {
        percent: format.formatPercent(salesTax.percent),
      })
    : t('build.excludesSalesTax');
}

function OutletPriceRows({ input, result }) {
  const text = useTextContext();
  const copyPrice = useCopyPrice();
  if (!result.ok) {
    return (
      <AppText color="secondaryText">{describeNoPrice(result, text)}</AppText>
    );
  }
  return (
    <View>
      {describeOutletPrices(result, input.build, text).map(row => (
        <ListRow
          key={row.key}
          title={row.title}
          caption={row.caption}
          badge={<RateBadge badge={row.badge} />}
          value={text.format.formatMoney(row.price, result.currency)}
          onPress={() => copyPrice(row.price, result.currency)}
        />
      ))}
      <AppText variant="caption" color="secondaryText">
        {describeSalesTax(result, text)}
      </AppText>
    </View>
  );
}

const LiveOutletPriceRows = withDeferredPricing(OutletPriceRows);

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
      <LiveOutletPriceRows />
    </Card>
  );
}
