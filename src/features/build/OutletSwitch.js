import { OutletControl } from '../../components';
import { useBuildField } from './useBuildField';

export function OutletSwitch(props) {
  const { value, onChange } = useBuildField('outlet');
  return (
    <OutletControl value={value} onChange={onChange} isProminent {...props} />
  );
}
