import { StyleSheet, View } from 'react-native';
import { FormScrollView } from '../../components';
import { spacing } from '../../theme';
import { RateChangeNotice } from '../rates/RateChangeNotice';
import { UpcomingRateNotice } from '../rates/UpcomingRateNotice';
import { CostCard } from './CostCard';
import { CurrencyRiskCard } from './CurrencyRiskCard';
import { OutletPricesCard } from './OutletPricesCard';
import { PriceFooter } from './PriceFooter';
import { ProductCard } from './ProductCard';
import { ShippingCard } from './ShippingCard';

export function BuildForm() {
  return (
    <View style={styles.form}>
      <FormScrollView contentContainerStyle={styles.cards}>
        <RateChangeNotice />
        <CostCard />
        <ProductCard />
        {/* Below the main inputs, so that a notice never moves them mid-entry. */}
        <UpcomingRateNotice />
        <ShippingCard />
        <OutletPricesCard />
        <CurrencyRiskCard />
      </FormScrollView>
      <PriceFooter />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  cards: { gap: spacing.md, padding: spacing.md },
});
