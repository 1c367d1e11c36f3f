import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { VisionCamera, usePhotoOutput } from 'react-native-vision-camera';
import { createCamera } from './camera';

jest.mock('./files', () => ({ convertPathToUri: path => `file://${path}` }));
jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  CommonResolutions: {},
  VisionCamera: {
    createDeviceFactory: jest.fn(),
    requestCameraPermission: jest.fn(),
  },
  useCameraDevice: () => ({ id: 'back' }),
  usePhotoOutput: jest.fn(),
}));

const camera = createCamera();

function setDevice(device) {
  VisionCamera.createDeviceFactory.mockResolvedValue({
    getDefaultCamera: () => device,
  });
}

beforeEach(() => setDevice({ id: 'back' }));
afterEach(() => jest.restoreAllMocks());

test.each([
  ['not-determined', 'undetermined'],
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('getStatus maps the permission %s to %s', async (permission, status) => {
  VisionCamera.cameraPermissionStatus = permission;
  expect(await camera.getStatus()).toBe(status);
});

test('getStatus is unavailable without a back camera', async () => {
  setDevice(undefined);
  expect(await camera.getStatus()).toBe('unavailable');
});

test('getStatus is unavailable on Mac Catalyst', async () => {
  jest.spyOn(Platform, 'isMacCatalyst', 'get').mockReturnValue(true);
  expect(await camera.getStatus()).toBe('unavailable');
});

test('requestPermission reports a refusal', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(false);
  expect(await camera.requestPermission()).toBe('denied');
});

test('capturePhoto returns the captured path as a URI', async () => {
  usePhotoOutput.mockReturnValue({
    capturePhotoToFile: async () => ({ filePath: '/tmp/photo.jpg' }),
  });
  const ref = createRef();
  render(<camera.CameraView ref={ref} isActive />);
  expect(await ref.current.capturePhoto()).toEqual({
    uri: 'file:///tmp/photo.jpg',
  });
});
