import { useShallow } from 'zustand/react/shallow';
import { getConversion, setExchangeRate } from '../../domain/pricing';
import { useAppStore } from '../../stores/AppContext';
import { ExchangeRateInput } from './ExchangeRateInput';

const selectConversion = ({ build }) => getConversion(build);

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
