import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '../../components';
import { spacing, useLayout } from '../../theme';
import { PRO_FEATURE_ICONS } from './proFeatures';

export function ProFeatureList({ excludedFeature }) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  return (
    <View style={styles.list}>
      {Object.entries(PRO_FEATURE_ICONS)
        .filter(([feature]) => feature !== excludedFeature)
        .map(([feature, icon]) => (
          <View
            key={feature}
            style={[styles.item, isLargeText && styles.fullWidth]}
          >
            <Icon name={icon} size={18} color="accentText" />
            <AppText variant="caption" style={styles.title}>
              {t(`pro.features.${feature}.title`)}
            </AppText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    width: '50%',
    paddingRight: spacing.sm,
  },
  fullWidth: { width: '100%' },
  title: { flex: 1 },
});
