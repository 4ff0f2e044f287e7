import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import useSignal from '../../src/hooks/common/useSignal';
import { createSignal } from '../../src/services/signal';
import type { CameraProps } from '../../src/types/devices';
import type { CameraOptics } from '../../src/types/sensors';

export const FAKE_OPTICS: CameraOptics = {
  lensAngleDeg: 69,
  streamRatio: 3 / 4,
};

/** Shows `picture` in place of a camera feed, until it is broken. */
export function fakeCamera(picture?: ReactNode) {
  const broken = createSignal(false);
  let running = 0;

  function Camera({ onPicture, onFailure }: CameraProps) {
    const isBroken = useSignal(broken);
    useEffect(() => {
      if (isBroken) {
        onFailure();
        return;
      }
      running++;
      onPicture(FAKE_OPTICS);
      return () => {
        running--;
      };
    }, [isBroken, onPicture, onFailure]);

    return isBroken ? null : (
      <View testID="camera-picture" style={StyleSheet.absoluteFill}>
        {picture}
      </View>
    );
  }

  return { Camera, broken, running: () => running };
}
