import { useTranslation } from 'react-i18next';
import { Card, InputRow, ModeControl } from '../../components';
import { setMode } from '../../domain/pricing';
import { BuildDecimalInput } from './BuildDecimalInput';
import { useBuildValue, useEditBuild, useMarket } from './useBuildField';

export function ShippingCard() {
  const { t } = useTranslation();
  const editBuild = useEditBuild();
  const market = useMarket();
  const mode = useBuildValue('mode');
  const amountProps = {
    currency: market.currency,
    suffix: t('common.perCase'),
  };
  return (
    <Card icon="truck-outline" title={t('build.routeToMarket')}>
      <ModeControl
        market={market}
        value={mode}
        onChange={value => editBuild(build => setMode(build, value))}
      />
      <InputRow>
        <BuildDecimalInput
          field="freightPerCase"
          label={t('build.freight')}
          {...amountProps}
        />
        <BuildDecimalInput
          field="depletionPerCase"
          label={t('build.depletion')}
          {...amountProps}
        />
      </InputRow>
    </Card>
  );
}
