import { useTranslation } from 'react-i18next';
import { Comparison } from '../features/compare/Comparison';
import { BuildToolGate } from '../features/build/BuildToolGate';

export function CompareScreen() {
  const { t } = useTranslation();
  return (
    <BuildToolGate title={t('compare.title')} proFeature="compare">
      <Comparison />
    </BuildToolGate>
  );
}
