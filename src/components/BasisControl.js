import { useTranslation } from 'react-i18next';
import { BASES } from '../domain/pricing';
import { SegmentedControl } from './SegmentedControl';

export function BasisControl(props) {
  const { t } = useTranslation();
  const options = BASES.map(value => ({
    value,
    label: t(`product.basis.${value}`),
  }));
  return (
    <SegmentedControl label={t('build.basis')} options={options} {...props} />
  );
}
