import { useImperativeHandle } from 'react';
import { Platform } from 'react-native';
import { convertPathToUri } from './files';

const STATUS_BY_PERMISSION = {
  authorized: 'granted',
  denied: 'denied',
  'not-determined': 'undetermined',
  restricted: 'denied',
};
const PHOTO_SETTINGS = { enableShutterSound: false, flashMode: 'off' };

// Loaded on first use: the library creates its native objects on import, and is
// not linked into the Mac Catalyst build.
const loadLibrary = () => require('react-native-vision-camera');

async function findDevice() {
  const factory = await loadLibrary().VisionCamera.createDeviceFactory();
  return factory.getDefaultCamera('back');
}

/** @returns {Promise<'undetermined' | 'granted' | 'denied' | 'unavailable'>} */
async function getStatus() {
  if (Platform.isMacCatalyst || !(await findDevice())) {
    return 'unavailable';
  }
  return STATUS_BY_PERMISSION[
    loadLibrary().VisionCamera.cameraPermissionStatus
  ];
}

async function requestPermission() {
  const isGranted = await loadLibrary().VisionCamera.requestCameraPermission();
  return isGranted ? 'granted' : 'denied';
}

/** The live preview. After `onReady`, `ref.current.capturePhoto()` resolves to `{uri}`. */
function CameraView({ ref, isActive, onError, onReady, style }) {
  const { Camera, CommonResolutions, useCameraDevice, usePhotoOutput } =
    loadLibrary();
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const photo = await photoOutput.capturePhotoToFile(PHOTO_SETTINGS, {});
      return { uri: convertPathToUri(photo.filePath) };
    },
  }));

  return device ? (
    <Camera
      device={device}
      enableNativeTapToFocusGesture
      isActive={isActive}
      onError={onError}
      onPreviewStarted={onReady}
      outputs={[photoOutput]}
      resizeMode="cover"
      style={style}
    />
  ) : null;
}

export function createCamera() {
  return { CameraView, getStatus, requestPermission };
}
