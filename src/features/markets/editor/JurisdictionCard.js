import { useTranslation } from 'react-i18next';
import { Badge, Card } from '../../../components';
import {
  getCostStart,
  listControlInputs,
  setCostStart,
  setJurisdiction,
} from '../../../domain/pricing';
import { useAppStore, useStores } from '../../../stores/AppContext';
import { setControlAmount } from '../controlAmounts';
import { ControlInputs } from '../ControlInputs';
import { CostStartInput } from '../CostStartInput';
import { JurisdictionInputs } from '../JurisdictionInputs';
import { MarketNameInput } from '../MarketNameInput';

export function JurisdictionCard({ editor }) {
  const { t } = useTranslation();
  const stores = useStores();
  const rateSet = useAppStore('rates', state => state.rateSet);
  const date = useAppStore('calendar', state => state.today);
  const { market, setMarket, updateMarket, getError } = editor;

  function changeJurisdiction(jurisdiction) {
    const { exchangeRates } = stores.exchangeRates.getState();
    setMarket(
      setJurisdiction(market, { ...jurisdiction, rateSet, exchangeRates }),
    );
  }

  return (
    <Card
      icon="map-marker-outline"
      title={t('markets.formTitle')}
      accessory={
        <Badge
          tone="accent"
          label={t('marketEditor.currency', { currency: market.currency })}
        />
      }
    >
      <MarketNameInput
        market={market}
        value={market.name}
        onChange={name => updateMarket({ name })}
      />
      <JurisdictionInputs
        country={market.country}
        state={market.state}
        stateError={getError('state')}
        onChange={changeJurisdiction}
      />
      <CostStartInput
        country={market.country}
        value={getCostStart(market)}
        onChange={costStart => setMarket(setCostStart(market, costStart))}
      />
      {market.stateType === 'control' && (
        <ControlInputs
          market={market}
          controlInputs={listControlInputs(market, rateSet, date)}
          getError={getError}
          onChange={(controlInput, amount) =>
            setMarket(
              setControlAmount(market, controlInput, amount, { rateSet, date }),
            )
          }
        />
      )}
    </Card>
  );
}
