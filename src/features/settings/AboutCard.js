import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { Card, ListRow } from '../../components';

export function AboutCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card isList icon="information-outline" title={t('about.title')}>
      <ListRow title={t('about.version')} value={version} />
      <ListRow
        hasChevron
        title={t('about.privacy.title')}
        caption={t('about.privacy.summary')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        hasChevron
        title={t('about.licences.title')}
        onPress={() => navigation.navigate('Licences')}
      />
    </Card>
  );
}
