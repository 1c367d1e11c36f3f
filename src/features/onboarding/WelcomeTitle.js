import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, HeaderTitle } from '../../components';
import { spacing } from '../../theme';
import { AppMark } from './AppMark';

export function WelcomeTitle() {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <AppMark size={44} />
      <View style={styles.titles}>
        <HeaderTitle>{t('app.name')}</HeaderTitle>
        <AppText
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={1.4}
        >
          {t('app.subtitle')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
