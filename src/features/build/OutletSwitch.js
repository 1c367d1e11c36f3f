import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components';
import { useBuildField } from './useBuildField';

const OUTLETS = ['retail', 'list'];

export function OutletSwitch({ style }) {
  const { t } = useTranslation();
  const { value, onChange } = useBuildField('outlet');
  return (
    <SegmentedControl
      label={t('build.outlet')}
      options={OUTLETS.map(outlet => ({
        value: outlet,
        label: t(`product.outlet.${outlet}`),
      }))}
      value={value}
      onChange={onChange}
      isProminent
      style={style}
    />
  );
}
