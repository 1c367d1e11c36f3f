import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components';

const PRICE_UNITS = ['case', 'bottle'];

export function PriceUnitControl(props) {
  const { t } = useTranslation();
  const options = PRICE_UNITS.map(value => ({
    value,
    label: t(`priceLists.priceUnits.${value}`),
  }));
  return (
    <SegmentedControl
      label={t('priceLists.priceUnit')}
      options={options}
      {...props}
    />
  );
}
