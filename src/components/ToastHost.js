import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { createStylesHook, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 2200;
const LONG_DURATION_MS = 6000;

/** Shows a message over the header, where it covers no input or main button. */
export function showToast({ message, isError = false, onUndo }) {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    text1: message,
    visibilityTime: onUndo || isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    props: { isError, onUndo },
  });
}

export const hideToast = () => Toast.hide();

function ToastMessage({ message, isError, onUndo }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      <Icon
        name={isError ? 'alert-circle-outline' : 'check-circle'}
        color="footerAccent"
      />
      <AppText variant="action" color="onFooter" style={styles.message}>
        {message}
      </AppText>
      {onUndo && (
        <Touchable
          onPress={() => {
            hideToast();
            onUndo();
          }}
          style={styles.action}
        >
          <AppText variant="strong" color="footerAccent">
            {t('common.undo')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG = {
  message: ({ text1, isVisible, props }) =>
    isVisible && <ToastMessage message={text1} {...props} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      topOffset={insets.top + spacing.sm}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    maxWidth: sizes.dialogWidth,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.footerBorder,
    backgroundColor: colors.footer,
    boxShadow: `0 6px 20px ${colors.backdrop}`,
  },
  message: { flexShrink: 1, paddingVertical: spacing.sm },
  action: { justifyContent: 'center', paddingLeft: spacing.md },
}));
