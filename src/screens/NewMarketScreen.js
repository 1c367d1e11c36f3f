import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DiscardGuard, Screen } from '../components';
import { NewMarketForm } from '../features/markets/NewMarketForm';
import { useNewMarketForm } from '../features/markets/useNewMarketForm';
import { useAppStore } from '../stores/AppContext';

/** With the `shouldSelect` parameter, the build moves into the new market. */
export function NewMarketScreen({ route }) {
  const { t } = useTranslation();
  const form = useNewMarketForm();
  const selectMarket = useAppStore('build', state => state.selectMarket);
  const [isFinished, setIsFinished] = useState(false);

  function submitMarket() {
    const market = form.submitForm();
    if (!market) {
      return;
    }
    if (route.params?.shouldSelect) {
      selectMarket(market.id);
    }
    setIsFinished(true);
  }

  return (
    <Screen
      title={t('markets.new')}
      footer={
        <Button
          label={t('markets.create')}
          isDisabled={isFinished}
          onPress={submitMarket}
        />
      }
    >
      <NewMarketForm form={form} title={t('markets.formTitle')} hasNameInput />
      <DiscardGuard hasChanges={form.hasChanges} isFinished={isFinished} />
    </Screen>
  );
}
