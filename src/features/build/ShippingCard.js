import { useTranslation } from 'react-i18next';
import { AppText, Card, InputRow, SegmentedControl } from '../../components';
import { setMode } from '../../domain/pricing';
import { BuildDecimalInput } from './BuildDecimalInput';
import { getModeKey } from './getModeKey';
import { useBuildValue, useEditBuild, useMarket } from './useBuildField';

const MODES = ['stateside', 'direct'];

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
      <SegmentedControl
        label={t('build.mode')}
        options={MODES.map(value => ({
          value,
          label: t(`product.mode.${getModeKey(value, market)}`),
        }))}
        value={mode}
        onChange={value => editBuild(build => setMode(build, value))}
      />
      <AppText variant="caption" color="secondaryText">
        {t(`build.modeHints.${mode}`)}
      </AppText>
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
