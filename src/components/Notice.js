import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TONE_COLORS } from './toneColors';
import { Touchable } from './Touchable';

const TONE_ICONS = {
  neutral: 'information-outline',
  accent: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** An inline message. `action` is `{ label, onPress }`. */
export function Notice({
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  onDismiss,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} size={18} color={content} />
      <View style={styles.body}>
        {title ? (
          <AppText variant="action" color={content}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="caption" color={content} style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="action" color={content} style={styles.link}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <Touchable
          aria-label={t('common.dismiss')}
          onPress={onDismiss}
          style={styles.dismiss}
        >
          <Icon name="close" size={18} color={content} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  body: { flex: 1, gap: 2 },
  message: { lineHeight: 18 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  link: { textDecorationLine: 'underline' },
  dismiss: {
    alignItems: 'center',
    justifyContent: 'center',
    margin: -spacing.md,
    marginLeft: 0,
  },
});
