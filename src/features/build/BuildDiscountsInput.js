import { useShallow } from 'zustand/react/shallow';
import { DiscountsInput } from '../../components';
import { useTextContext } from '../../i18n';
import { useAppStore } from '../../stores/AppContext';
import { describeFieldError, useBuildField } from './useBuildField';

export function BuildDiscountsInput() {
  const text = useTextContext();
  const { value: discounts, onChange } = useBuildField('discounts');
  const errors = useAppStore(
    'pricing',
    useShallow(({ result }) =>
      discounts.map((_, index) =>
        describeFieldError(result, `discounts.${index}`, text),
      ),
    ),
  );
  return (
    <DiscountsInput discounts={discounts} errors={errors} onChange={onChange} />
  );
}
