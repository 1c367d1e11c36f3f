import { useTranslation } from 'react-i18next';
import { Card } from '../../components';
import { JurisdictionInputs } from '../markets/JurisdictionInputs';
import { CountrySheet } from './CountrySheet';

/** Chooses the country and state whose rates the picker lists. */
export function RateJurisdictionCard({ market, onChange }) {
  const { t } = useTranslation();
  const { country, state, stateType } = market;
  return (
    <Card>
      <JurisdictionInputs
        country={country}
        state={state}
        stateHint={stateType && t(`markets.stateTypes.${stateType}`)}
        CountrySheetComponent={CountrySheet}
        onChange={onChange}
      />
    </Card>
  );
}
