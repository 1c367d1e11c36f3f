import { useTranslation } from 'react-i18next';
import { OUTLETS } from '../domain/pricing';
import { SegmentedControl } from './SegmentedControl';

export function OutletControl(props) {
  const { t } = useTranslation();
  const options = OUTLETS.map(value => ({
    value,
    label: t(`product.outlet.${value}`),
  }));
  return (
    <SegmentedControl label={t('build.outlet')} options={options} {...props} />
  );
}
