import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, FormScrollView, SegmentedControl } from '../../components';
import { useAppStore } from '../../stores/AppContext';
import { createStylesHook, sizes, spacing } from '../../theme';
import { HistoryList } from '../history/HistoryList';
import { AppMark } from '../onboarding/AppMark';
import { BuildSummary } from './BuildSummary';
import { MarketPriceList } from './MarketPriceList';

const PANES = ['Build', 'Markets', 'History'];

function Pane({ name }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasMarket = useAppStore('build', state => state.market !== null);
  if (name === 'History') {
    return <HistoryList isCompact />;
  }
  if (!hasMarket) {
    return (
      <AppText color="secondaryText" style={styles.empty}>
        {t('desktop.noMarket')}
      </AppText>
    );
  }
  return (
    <FormScrollView contentContainerStyle={styles.paneContent}>
      {name === 'Build' ? <BuildSummary /> : <MarketPriceList />}
    </FormScrollView>
  );
}

export function SideColumn({ footer }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Pricing every market waits until the build itself has been drawn.
  const isPaneReady = useDeferredValue(true, false);
  const [paneName, setPaneName] = useState('Markets');
  return (
    <View style={[styles.column, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <View style={styles.brand}>
          <AppMark size={38} />
          <AppText variant="title">{t('app.name')}</AppText>
        </View>
        <SegmentedControl
          label={t('desktop.sideColumn')}
          options={PANES.map(value => ({ value, label: t(`tabs.${value}`) }))}
          value={paneName}
          onChange={setPaneName}
        />
      </View>
      <View style={styles.pane}>{isPaneReady && <Pane name={paneName} />}</View>
      {footer}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  column: {
    width: sizes.sideColumnWidth,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.card,
  },
  header: { gap: 14, padding: spacing.md, paddingBottom: spacing.sm },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  pane: { flex: 1 },
  paneContent: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  empty: { padding: spacing.lg },
}));
