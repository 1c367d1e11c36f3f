import {
  AppText,
  Card,
  DecimalInput,
  InputRow,
  PackInput,
} from '../../../components';
import { isInRange } from '../../../domain/priceList';
import { useTextContext } from '../../../i18n';
import {
  describePackError,
  describeValueError,
} from '../rows/describeRowErrors';
import { ProductTypeInput } from '../rows/ProductTypeInput';

const ABV_KEYS = ['wineAbv', 'fortifiedAbv', 'spiritsAbv'];

export const areDefaultsValid = defaults =>
  isInRange('units', defaults.units) &&
  isInRange('sizeMl', defaults.sizeMl) &&
  ABV_KEYS.every(key => isInRange('abv', defaults[key]));

export function DefaultsCard({ defaults, onChange }) {
  const text = useTextContext();
  const { t } = text;
  return (
    <Card
      icon="bottle-wine-outline"
      title={t('priceLists.import.defaults.title')}
    >
      <AppText variant="caption" color="secondaryText">
        {t('priceLists.import.defaults.hint')}
      </AppText>
      <InputRow>
        <PackInput
          label={t('priceLists.import.defaults.pack')}
          units={defaults.units}
          sizeMl={defaults.sizeMl}
          error={describePackError(defaults, text)}
          onChange={onChange}
        />
        <ProductTypeInput
          label={t('priceLists.import.defaults.type')}
          value={defaults.productType}
          onChange={productType => onChange({ productType })}
        />
      </InputRow>
      <InputRow>
        {ABV_KEYS.map(key => (
          <DecimalInput
            key={key}
            label={t(`priceLists.import.defaults.${key}`)}
            suffix="%"
            value={defaults[key]}
            error={describeValueError('abv', defaults[key], text)}
            onChange={abv => onChange({ [key]: abv })}
          />
        ))}
      </InputRow>
    </Card>
  );
}
