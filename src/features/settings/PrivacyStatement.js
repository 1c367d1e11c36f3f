import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card } from '../../components';

const SECTION_ICONS = {
  account: 'incognito',
  device: 'cellphone-lock',
  photos: 'camera-outline',
  sync: 'cloud-lock-outline',
  network: 'web',
};

export function PrivacyStatement() {
  const { t } = useTranslation();
  return Object.entries(SECTION_ICONS).map(([name, icon]) => (
    <Card key={name} icon={icon} title={t(`about.privacy.${name}.title`)}>
      <AppText color="secondaryText" style={styles.paragraph}>
        {t(`about.privacy.${name}.text`)}
      </AppText>
    </Card>
  ));
}

const styles = StyleSheet.create({ paragraph: { lineHeight: 22 } });
