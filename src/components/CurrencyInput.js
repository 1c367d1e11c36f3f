import { useTranslation } from 'react-i18next';
import { PURCHASE_CURRENCIES } from '../domain/pricing';
import { ChoiceInput } from './ChoiceInput';

export function CurrencyInput(props) {
  const { t } = useTranslation();
  const options = PURCHASE_CURRENCIES.map(currency => ({
    value: currency,
    label: currency,
    caption: t(`currencies.${currency}`),
  }));
  return (
    <ChoiceInput label={t('product.currency')} options={options} {...props} />
  );
}
