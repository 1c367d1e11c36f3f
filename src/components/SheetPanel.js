import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, radii, sizes, spacing, useLayout } from '../theme';
import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';

const ENTRY_DURATION_MS = 180;
const ENTRY_DISTANCE = 32;

function useEntryProgress() {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: ENTRY_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);
  return progress;
}

export function SheetPanel({
  title,
  subtitle,
  footer,
  isScrollable = true,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const progress = useEntryProgress();
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [ENTRY_DISTANCE, 0],
  });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.backdrop,
          { opacity: progress },
        ]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={styles.fill}
        />
      </Animated.View>
      <View
        style={[
          styles.position,
          isWide && styles.dialogPosition,
          isWide && { paddingBottom: insets.bottom + spacing.xxl },
          {
            paddingTop: insets.top + spacing.xxl,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isWide ? styles.dialog : { paddingBottom: insets.bottom },
            { transform: [{ translateY }] },
          ]}
        >
          <View style={styles.header}>
            <View style={styles.fill}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {subtitle ? (
                <AppText
                  variant="caption"
                  color="secondaryText"
                  maxFontSizeMultiplier={1.4}
                >
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          {isScrollable ? (
            <FormScrollView
              style={styles.scroll}
              contentContainerStyle={styles.content}
            >
              {children}
            </FormScrollView>
          ) : (
            <View style={[styles.content, styles.scroll]}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(colors => ({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  position: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  dialogPosition: {
    alignItems: 'center',
    justifyContent: 'center',
  },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  dialog: { width: sizes.dialogWidth, borderRadius: radii.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  scroll: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
