import { useTranslation } from 'react-i18next';
import { DecimalInput, InputAction } from '../../components';
import { useBuildField, useBuildValue } from './useBuildField';

export function PriceInput() {
  const { t } = useTranslation();
  const { value, error, onChange } = useBuildField('price');
  const priceUnit = useBuildField('priceUnit');
  const unitText = t(`product.priceUnit.${priceUnit.value}`);
  const isEmpty = value === null;
  return (
    <DecimalInput
      label={t('build.price')}
      currency={useBuildValue('buyCurrency')}
      value={value}
      error={isEmpty ? undefined : error}
      placeholder={t('build.pricePlaceholder')}
      onChange={onChange}
      accessory={
        <InputAction
          icon="swap-horizontal"
          text={unitText}
          label={t('build.switchPriceUnit', { unit: unitText })}
          onPress={() =>
            priceUnit.onChange(priceUnit.value === 'case' ? 'bottle' : 'case')
          }
        />
      }
    />
  );
}
