import { useShallow } from 'zustand/react/shallow';
import { setExchangeRate } from '../../domain/pricing';
import { useAppStore } from '../../stores/AppContext';
import { ExchangeRateInput } from './ExchangeRateInput';

const selectConversion = ({ build }) => ({
  from: build.buyCurrency,
  to: build.marketCurrency,
  rate: build.fxRate,
  source: build.fxSource,
  date: build.fxDate,
});

/** The exchange rate of the current build. */
export function ExchangeRateField(props) {
  const conversion = useAppStore('build', useShallow(selectConversion));
  const editBuild = useAppStore('build', state => state.editBuild);
  return (
    <ExchangeRateInput
      conversion={conversion}
      onChange={exchangeRate =>
        editBuild(build => setExchangeRate(build, exchangeRate))
      }
      {...props}
    />
  );
}
