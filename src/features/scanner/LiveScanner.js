import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button } from '../../components';
import { useServices } from '../../stores/AppContext';
import { createStylesHook, radii, spacing } from '../../theme';
import { useContinuousScan } from './useContinuousScan';

const MISSES_BEFORE_ADVICE = 6;

export function LiveScanner({ isActive, onPack, onError }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { CameraView } = useServices().camera;
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const markReady = useCallback(() => setIsReady(true), []);
  const { missCount, sizeMl } = useContinuousScan({
    cameraRef,
    isEnabled: isActive && isReady,
    onPack,
    onError,
  });
  const hintKey = missCount < MISSES_BEFORE_ADVICE ? 'aim' : 'nothingFound';

  return (
    <View style={styles.viewport}>
      <CameraView
        ref={cameraRef}
        isActive={isActive}
        onError={onError}
        onReady={markReady}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.overlay}>
        <View style={styles.guideFrame} />
      </View>
      <View style={styles.hint}>
        <AppText
          accessibilityLiveRegion="polite"
          color="onFooter"
          style={styles.hintText}
        >
          {t(`scanner.${sizeMl ? 'sizeOnly' : hintKey}`)}
        </AppText>
        {sizeMl && (
          <Button
            label={t('scanner.useSize', { sizeMl })}
            onPress={() => onPack({ units: null, sizeMl })}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  viewport: {
    flex: 1,
    justifyContent: 'flex-end',
    margin: spacing.md,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.footer,
  },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  guideFrame: {
    width: '80%',
    maxWidth: 420,
    height: 130,
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: colors.onFooter,
    // The spread dims everything outside the frame.
    boxShadow: `0 0 0 1000px ${colors.backdrop}`,
  },
  hint: {
    gap: spacing.sm,
    margin: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.footer,
  },
  hintText: { textAlign: 'center' },
}));
