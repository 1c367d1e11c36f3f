import { DecimalInput } from '../../components';
import { useBuildField } from './useBuildField';

export function BuildDecimalInput({ field, ...props }) {
  return <DecimalInput {...useBuildField(field)} {...props} />;
}
