import { useTranslation } from 'react-i18next';
import { Button, MessageView } from '../../components';
import { useServices } from '../../stores/AppContext';
import { PhotoScanButton } from './PhotoScanButton';

/** Explains why there is no camera view, and offers a recovery action if one exists. */
export function CameraMessage({ camera, onPack }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { status } = camera;
  const recoveryAction = {
    denied: () => links.openSystemSettings(),
    failed: camera.refreshStatus,
    undetermined: camera.requestPermission,
  }[status];

  return (
    <MessageView
      icon={status === 'undetermined' ? 'line-scan' : 'camera-off-outline'}
      title={t(`scanner.${status}.title`)}
      message={t(`scanner.${status}.message`)}
    >
      {recoveryAction && (
        <Button
          label={t(`scanner.${status}.action`)}
          onPress={recoveryAction}
        />
      )}
      {status !== 'undetermined' && <PhotoScanButton onPack={onPack} />}
    </MessageView>
  );
}
