import { useTranslation } from 'react-i18next';
import { ChoiceInput } from '../../../components';
import { CATEGORIES, PRODUCT_TYPES } from '../../../domain/pricing';

/** Chooses among the product types of both categories. */
export function ProductTypeInput(props) {
  const { t } = useTranslation();
  const options = CATEGORIES.flatMap(category =>
    PRODUCT_TYPES[category].map(value => ({
      value,
      label: t(
        value === 'other' ? 'priceLists.otherSpirits' : `product.type.${value}`,
      ),
      caption: t(`product.category.${category}`),
    })),
  );
  return (
    <ChoiceInput label={t('build.productType')} options={options} {...props} />
  );
}
