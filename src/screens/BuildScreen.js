import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormScrollView, IconButton, Screen } from '../components';
import { BuildExportButton } from '../features/build/BuildExportButton';
import { BuildForm } from '../features/build/BuildForm';
import { MarketButton } from '../features/build/MarketButton';
import { OutletSwitch } from '../features/build/OutletSwitch';
import { useStartNewBuild } from '../features/build/useStartNewBuild';
import { DetailsContent } from '../features/details/DetailsContent';
import { useAppStore } from '../stores/AppContext';
import { spacing, useLayout } from '../theme';
import { WelcomeScreen } from './WelcomeScreen';

export function BuildScreen() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const startNewBuild = useStartNewBuild();
  const hasMarket = useAppStore('build', state => state.market !== null);
  if (!hasMarket) {
    return <WelcomeScreen />;
  }
  return (
    <Screen
      isScrollable={false}
      isFullWidth
      titleContent={<MarketButton />}
      headerContent={!isWide && <OutletSwitch />}
      actions={
        <>
          {isWide && <OutletSwitch isContentSized />}
          <IconButton
            icon="plus"
            label={t('build.startNewBuild')}
            onPress={startNewBuild}
          />
          <BuildExportButton />
        </>
      }
    >
      <View style={styles.columns}>
        <BuildForm />
        {isWide && (
          <FormScrollView
            style={styles.detailsColumn}
            contentContainerStyle={styles.details}
          >
            <DetailsContent />
          </FormScrollView>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  detailsColumn: { flex: 1 },
  details: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.xs,
  },
});
