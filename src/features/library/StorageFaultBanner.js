import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { Notice, showToast } from '../../components';
import { useAppStore } from '../../stores/AppContext';
import { createStylesHook, sizes, spacing } from '../../theme';

const RETRY_INTERVAL_MS = 10_000;

function UnsavedNotice() {
  const { t } = useTranslation();
  const retryWrites = useAppStore('storageFaults', state => state.retryWrites);

  useEffect(() => {
    const interval = setInterval(retryWrites, RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [retryWrites]);

  function retryNow() {
    const isSaved = retryWrites();
    showToast({
      isError: !isSaved,
      message: t(isSaved ? 'storage.saved' : 'storage.stillUnsaved'),
    });
  }

  return (
    <Notice
      tone="danger"
      title={t('storage.unsaved.title')}
      message={t('storage.unsaved.message')}
      action={{ label: t('common.retry'), onPress: retryNow }}
    />
  );
}

/**
 * Reports storage faults beneath `children`, which is the navigator, so that
 * the report covers no control.
 */
export function StorageFaultBanner({ children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { unsavedCount, unreadableCount, dismissUnreadable } = useAppStore(
    'storageFaults',
    state => state,
  );
  const isVisible = unsavedCount + unreadableCount > 0;

  return (
    <View style={styles.fill}>
      <SafeAreaInsetsContext
        value={isVisible ? { ...insets, bottom: 0 } : insets}
      >
        {children}
      </SafeAreaInsetsContext>
      {isVisible && (
        <View style={[styles.banner, { paddingBottom: insets.bottom }]}>
          <View style={styles.content}>
            {unsavedCount > 0 ? (
              <UnsavedNotice />
            ) : (
              <Notice
                tone="warning"
                title={t('storage.unreadable.title', {
                  count: unreadableCount,
                })}
                message={t('storage.unreadable.message')}
                onDismiss={dismissUnreadable}
              />
            )}
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  fill: { flex: 1 },
  banner: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.readableWidth,
    padding: spacing.sm,
  },
}));
