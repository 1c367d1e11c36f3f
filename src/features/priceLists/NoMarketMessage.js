import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, MessageView, showTab } from '../../components';

export function NoMarketMessage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageView
      icon="map-marker-outline"
      title={t('priceLists.noMarket.title')}
      message={t('priceLists.noMarket.message')}
    >
      <Button
        label={t('priceLists.noMarket.action')}
        onPress={() => showTab(navigation, 'Build')}
      />
    </MessageView>
  );
}
