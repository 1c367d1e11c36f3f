import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, MessageView, showTab } from '../../components';

export function NoMarketView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageView
      icon="map-marker-outline"
      title={t('trading.noMarket.title')}
      message={t('trading.noMarket.message')}
    >
      <Button
        label={t('trading.noMarket.action')}
        onPress={() => showTab(navigation, 'Build')}
      />
    </MessageView>
  );
}
