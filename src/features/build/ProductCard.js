import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ChoiceInput,
  InputAction,
  InputRow,
  LabeledInput,
  OriginInput,
  PackInput,
  SegmentedControl,
} from '../../components';
import {
  CATEGORIES,
  PRODUCT_TYPES,
  setCategory,
  setOrigin,
  setProductType,
} from '../../domain/pricing';
import { BuildDecimalInput } from './BuildDecimalInput';
import {
  useBuildField,
  useBuildValue,
  useEditBuild,
  useFieldError,
  useUpdateBuild,
} from './useBuildField';

const MAX_NAME_LENGTH = 120;

function BuildPackInput() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unitsError = useFieldError('units');
  const sizeError = useFieldError('sizeMl');
  return (
    <PackInput
      units={useBuildValue('units')}
      sizeMl={useBuildValue('sizeMl')}
      error={unitsError ?? sizeError}
      onChange={useUpdateBuild()}
      accessory={
        <InputAction
          icon="line-scan"
          label={t('build.scanPack')}
          onPress={() => navigation.navigate('Scanner')}
        />
      }
    />
  );
}

function ProductNameInput() {
  const { t } = useTranslation();
  return (
    <LabeledInput
      label={t('build.productName')}
      placeholder={t('common.optional')}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="words"
      autoCorrect={false}
      {...useBuildField('productName')}
    />
  );
}

export function ProductCard() {
  const { t } = useTranslation();
  const editBuild = useEditBuild();
  const category = useBuildValue('category');
  return (
    <Card
      icon="bottle-wine-outline"
      title={t('build.product')}
      accessory={
        <SegmentedControl
          isContentSized
          label={t('build.category')}
          options={CATEGORIES.map(value => ({
            value,
            label: t(`product.category.${value}`),
          }))}
          value={category}
          onChange={value => editBuild(build => setCategory(build, value))}
        />
      }
    >
      <InputRow weights={[3, 2]}>
        <BuildPackInput />
        <BuildDecimalInput field="abv" label={t('build.abv')} suffix="%" />
      </InputRow>
      <InputRow>
        <ChoiceInput
          label={t('build.productType')}
          options={PRODUCT_TYPES[category].map(value => ({
            value,
            label: t(`product.type.${value}`),
          }))}
          value={useBuildValue('productType')}
          onChange={value => editBuild(build => setProductType(build, value))}
        />
        <OriginInput
          {...useBuildField('originCountry')}
          onChange={value =>
            editBuild((build, context) => setOrigin(build, value, context))
          }
        />
      </InputRow>
      <ProductNameInput />
    </Card>
  );
}
