/** The back camera's true heading, pitch and roll. */
import { memo, useCallback, useEffect, useState } from 'react';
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
    interval: 20,
    adjustToInterfaceOrientation: false,
    // The default frame has no north.
    iosReferenceFrame: IOSReferenceFrame.XMagneticNorthZVertical,
  });

  const report = useCallback(
    (reading: CompassReading | null) => reading && onReading(reading),
    [onReading],
  );
  const onRotation = useCallback(
    (rotation: Rotation) => report(fusion.addRotation(rotation, Date.now())),
    [fusion, report],
  );

  useAnimatedReaction(
    () => sensor.get(),
    (rotation, previous) => {
      // The first value is whatever the sensor held when it last ran.
      if (previous !== null) {
        scheduleOnRN(onRotation, rotation);
      }
    },
  );
  useEffect(
    () =>
      watchHeading(heading => report(fusion.addHeading(heading, Date.now()))),
    [fusion, report],
  );

  return null;
}

export default memo(PhoneCompass);
