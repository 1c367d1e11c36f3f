import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { TONE_COLORS } from './toneColors';

export function Badge({ label, tone = 'warning' }) {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <AppText variant="small" color={content}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radii.badge,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
});
