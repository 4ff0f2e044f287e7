/** A preview from the main back lens. It has no other output, so no frame can be kept. */
import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  type CameraRef,
} from 'react-native-vision-camera';
import type { CameraProps } from '../../types/devices';
import { opticsOf } from './lens';

/** A phone with no back camera raises no error: its picture just never starts. */
const START_TIMEOUT_MS = 5000;

function PhoneCamera({ onPicture, onFailure }: CameraProps) {
  const device = useCameraDevice('back');
  const camera = useRef<CameraRef>(null);
  const [started, setStarted] = useState(false);

  useEffect(() => {
    if (!started) {
      const timer = setTimeout(onFailure, START_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [started, onFailure]);

  function reportPicture() {
    setStarted(true);
    onPicture(
      opticsOf(
        device?.focalLength,
        camera.current?.preview?.previewOutput?.currentResolution,
      ),
    );
  }

  return (
    device && (
      <Camera
        ref={camera}
        device={device}
        isActive
        resizeMode="cover"
        orientationSource="interface"
        style={StyleSheet.absoluteFill}
        onPreviewStarted={reportPicture}
        onInterruptionEnded={reportPicture}
        onInterruptionStarted={onFailure}
        onError={onFailure}
      />
    )
  );
}

// The Spotter renders at every degree of turn, and the native view should not.
export default memo(PhoneCamera);
