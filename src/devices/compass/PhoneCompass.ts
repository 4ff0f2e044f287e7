/** The back camera's true heading, pitch and roll. */
import { memo, useCallback, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import {
  IOSReferenceFrame,
  SensorType,
  useAnimatedReaction,
  useAnimatedSensor,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { CompassProps } from '../../types/devices';
import type { CompassReading } from '../../types/sensors';
import type { Rotation } from './attitude';
import { HeadingFusion } from './headingFusion';
import { watchHeading } from './watchHeading';

function PhoneCompass({ onReading }: CompassProps) {
  const [fusion] = useState(() => new HeadingFusion());
  const { sensor } = useAnimatedSensor(SensorType.ROTATION, {
    // Android drops any sample that comes early, which would halve the rate.
    interval: Platform.OS === 'android' ? 10 : 20,
    adjustToInterfaceOrientation: false,
    // The default frame has no north.
    iosReferenceFrame: IOSReferenceFrame.XMagneticNorthZVertical,
  });

  const report = useCallback(
    (reading: CompassReading | null) => reading && onReading(reading),
    [onReading],
  );
  const onRotation = useCallback(
    (rotation: Rotation, takenAt: number) =>
      report(fusion.addRotation(rotation, takenAt)),
    [fusion, report],
  );

  useAnimatedReaction(
    () => sensor.get(),
    (rotation, previous) => {
      // The first value is whatever the sensor held when it last ran.
      if (previous !== null) {
        // The UI thread keeps time while the JS thread stalls, and on the same clock.
        scheduleOnRN(onRotation, rotation, performance.now());
      }
    },
  );
  useEffect(
    () =>
      watchHeading(heading =>
        report(fusion.addHeading(heading, performance.now())),
      ),
    [fusion, report],
  );

  return null;
}

export default memo(PhoneCompass);
