import { useTranslation } from 'react-i18next';
import { BasisControl, Card, CurrencyInput, InputRow } from '../../components';
import { setBasis, setBuyCurrency } from '../../domain/pricing';
import { ExchangeRateField } from '../exchangeRates/ExchangeRateField';
import { SupplierInput } from '../suppliers/SupplierInput';
import { BuildDecimalInput } from './BuildDecimalInput';
import { BuildDiscountsInput } from './BuildDiscountsInput';
import { PriceInput } from './PriceInput';
import {
  useBuildValue,
  useEditBuild,
  useFieldError,
  useMarket,
} from './useBuildField';

export function CostCard() {
  const { t } = useTranslation();
  const editBuild = useEditBuild();
  const basis = useBuildValue('basis');
  const buyCurrency = useBuildValue('buyCurrency');
  const fxRateError = useFieldError('fxRate');
  const isForeignCurrency = buyCurrency !== useMarket().currency;
  const isExCellars = basis === 'EXW';

  return (
    <Card
      icon="cash-multiple"
      title={t('build.cost')}
      accessory={
        <BasisControl
          isContentSized
          value={basis}
          onChange={value =>
            editBuild((build, context) => setBasis(build, value, context))
          }
        />
      }
    >
      <InputRow weights={[7, 3]}>
        <PriceInput />
        <CurrencyInput
          value={buyCurrency}
          onChange={value =>
            editBuild((build, context) => setBuyCurrency(build, value, context))
          }
        />
      </InputRow>
      {(isExCellars || isForeignCurrency) && (
        <InputRow>
          {isExCellars && (
            <BuildDecimalInput
              field="freightToPort"
              label={t('build.freightToPort')}
              currency={buyCurrency}
              suffix={t('common.perCase')}
            />
          )}
          {isForeignCurrency && <ExchangeRateField error={fxRateError} />}
        </InputRow>
      )}
      <BuildDiscountsInput />
      <SupplierInput />
    </Card>
  );
}
