import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Screen, showTab } from '../components';
import { NewMarketForm } from '../features/markets/NewMarketForm';
import { useNewMarketForm } from '../features/markets/useNewMarketForm';
import { WelcomeHero } from '../features/onboarding/WelcomeHero';
import { WelcomeTitle } from '../features/onboarding/WelcomeTitle';
import { spacing, useLayout } from '../theme';

/** The Build tab's content while no market exists. */
export function WelcomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide, isDesktop } = useLayout();
  const form = useNewMarketForm();
  // The desktop's side column already shows the app's name and mark.
  const header = isDesktop
    ? { title: t('welcome.title'), subtitle: t('app.subtitle') }
    : { titleContent: <WelcomeTitle /> };
  const startButton = (
    <Button label={t('welcome.start')} onPress={form.submitForm} />
  );
  return (
    <Screen isFullWidth {...header} footer={!isWide && startButton}>
      <View style={isWide ? styles.columns : styles.stack}>
        <WelcomeHero />
        <View style={[styles.stack, isWide && styles.formColumn]}>
          <NewMarketForm form={form} title={isWide && t('welcome.formTitle')} />
          {isWide && startButton}
          <Button
            label={t('welcome.existingLibrary')}
            variant="plain"
            isCompact
            onPress={() => showTab(navigation, 'Settings')}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  columns: {
    flexDirection: 'row',
    alignSelf: 'center',
    gap: spacing.xl,
    width: '100%',
    maxWidth: 940,
    marginVertical: 'auto',
  },
  formColumn: { flex: 1.3 },
});
