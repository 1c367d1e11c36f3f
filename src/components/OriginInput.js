import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ORIGIN_COUNTRIES } from '../domain/pricing';
import { ChoiceInput } from './ChoiceInput';

// Names a market or a group of origins, and not an origin.
const NON_ORIGIN_CODES = ['UK', 'EU'];

/** Lists the common wine and spirits origins first, then every other country. */
function listOriginOptions(t) {
  const countries = Object.entries(t('countries', { returnObjects: true }))
    .filter(([code]) => !NON_ORIGIN_CODES.includes(code))
    .map(([value, label]) => ({ value, label }))
    .sort((first, second) => first.label.localeCompare(second.label));
  const isCommon = ({ value }) => ORIGIN_COUNTRIES.includes(value);
  return [
    { value: null, label: t('product.noOrigin') },
    ...countries.filter(isCommon),
    ...countries.filter(country => !isCommon(country)),
  ];
}

/** Chooses an ISO country code, or null. */
export function OriginInput(props) {
  const { t } = useTranslation();
  const options = useMemo(() => listOriginOptions(t), [t]);
  return (
    <ChoiceInput label={t('product.origin')} options={options} {...props} />
  );
}
