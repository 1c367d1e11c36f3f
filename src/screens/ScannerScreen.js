import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, LoadingView, Screen } from '../components';
import { CameraMessage } from '../features/scanner/CameraMessage';
import { LiveScanner } from '../features/scanner/LiveScanner';
import { ManualPackSheet } from '../features/scanner/ManualPackSheet';
import { useApplyPack } from '../features/scanner/useApplyPack';
import { useCameraStatus } from '../features/scanner/useCameraStatus';

export function ScannerScreen() {
  const { t } = useTranslation();
  const applyPack = useApplyPack();
  const camera = useCameraStatus();
  const [isTyping, setIsTyping] = useState(false);
  const isLive = camera.status === 'granted';

  return (
    <Screen
      title={t('scanner.title')}
      subtitle={t('scanner.subtitle')}
      isScrollable={!isLive}
      footer={
        <Button
          label={t('scanner.typePack')}
          icon="keyboard-outline"
          variant={camera.status === 'unavailable' ? 'primary' : 'secondary'}
          onPress={() => setIsTyping(true)}
        />
      }
    >
      {camera.status === null && (
        <LoadingView message={t('scanner.starting')} />
      )}
      {camera.status !== null && !isLive && (
        <CameraMessage camera={camera} onPack={applyPack} />
      )}
      {isLive && (
        <LiveScanner
          isActive={camera.isForeground && !isTyping}
          onPack={applyPack}
          onError={camera.reportFailure}
        />
      )}
      <ManualPackSheet
        isOpen={isTyping}
        onApply={applyPack}
        onClose={() => setIsTyping(false)}
      />
    </Screen>
  );
}
