import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

const STATUS_BY_PERMISSION = {
  denied: 'denied',
  granted: 'granted',
  prompt: 'undetermined',
};
const CONSTRAINTS = { video: { facingMode: 'environment', width: 1280 } };
const VIDEO_STYLE = { height: '100%', objectFit: 'cover', width: '100%' };

const stopStream = stream => stream.getTracks().forEach(track => track.stop());

async function getStatus() {
  const devices = (await navigator.mediaDevices?.enumerateDevices()) ?? [];
  if (!devices.some(device => device.kind === 'videoinput')) {
    return 'unavailable';
  }
  const { state } = await navigator.permissions.query({ name: 'camera' });
  return STATUS_BY_PERMISSION[state];
}

async function requestPermission() {
  try {
    stopStream(await navigator.mediaDevices.getUserMedia(CONSTRAINTS));
    return 'granted';
  } catch {
    return 'denied';
  }
}

function CameraView({ ref, isActive, onError, onReady, style }) {
  const videoRef = useRef(null);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const video = videoRef.current;
    const streamPromise = navigator.mediaDevices.getUserMedia(CONSTRAINTS);
    streamPromise.then(stream => {
      video.srcObject = stream;
    }, onError);
    return () => {
      streamPromise.then(stopStream, onError);
    };
  }, [isActive, onError]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const video = videoRef.current;
      const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
      canvas.getContext('2d').drawImage(video, 0, 0);
      return { uri: URL.createObjectURL(await canvas.convertToBlob()) };
    },
  }));

  return (
    <View style={style}>
      <video
        ref={videoRef}
        autoPlay
        muted
        onPlaying={onReady}
        playsInline
        style={VIDEO_STYLE}
      />
    </View>
  );
}

/** The computer's webcam. */
export function createCameraStandIn() {
  return { CameraView, getStatus, requestPermission };
}
