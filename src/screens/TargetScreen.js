import { Screen } from '../components';
import { TargetSolver } from '../features/target/TargetSolver';
import { BuildToolGate } from '../features/build/BuildToolGate';
import { describeBuildInMarket } from '../features/build/describeBuild';
import { NoPriceView } from '../features/build/NoPriceView';
import { useTextContext } from '../i18n';
import { useAppStore } from '../stores/AppContext';

function TargetContent() {
  const text = useTextContext();
  const { input, result } = useAppStore('pricing');
  // The cost can be the unknown, so only the other errors stop the solver.
  const errors = (result.errors ?? []).filter(({ field }) => field !== 'price');
  if (result.needsPro || errors.length > 0) {
    return (
      <Screen
        title={text.t('target.title')}
        subtitle={describeBuildInMarket(input, text)}
      >
        <NoPriceView icon="crosshairs" result={{ ...result, errors }} />
      </Screen>
    );
  }
  // The key clears a target typed in another currency.
  return (
    <TargetSolver key={input.market.currency} input={input} result={result} />
  );
}

export function TargetScreen() {
  const { t } = useTextContext();
  return (
    <BuildToolGate title={t('target.title')}>
      <TargetContent />
    </BuildToolGate>
  );
}
