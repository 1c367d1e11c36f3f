import { Screen } from '../components';
import { DealsEditor } from '../features/deals/DealsEditor';
import { BuildToolGate } from '../features/build/BuildToolGate';
import { describeBuildInMarket } from '../features/build/describeBuild';
import { useTextContext } from '../i18n';
import { useAppStore } from '../stores/AppContext';

export function DealsScreen() {
  const text = useTextContext();
  const title = text.t('deals.title');
  const subtitle = useAppStore(
    'pricing',
    ({ input }) => input && describeBuildInMarket(input, text),
  );
  return (
    <BuildToolGate title={title} proFeature="deals">
      <Screen title={title} subtitle={subtitle} isFullWidth>
        <DealsEditor />
      </Screen>
    </BuildToolGate>
  );
}
