/** Measures the room that the controls and any banner leave for pills. */
import { useMemo } from 'react';
import { fieldOfView } from '../../services/placement/projection/fieldOfView';
import {
  buildStage,
  CONTROLS,
} from '../../services/placement/projection/stage';
import type { Size } from '../../types/placement';
import type { CameraOptics } from '../../types/sensors';
import useLayoutSize from '../common/useLayoutSize';
import useOverlayTextScale from './useOverlayTextScale';

export default function useStage(view: Size, optics: CameraOptics | null) {
  const [header, onHeaderLayout] = useLayoutSize();
  const [footer, onFooterLayout] = useLayoutSize();
  const textScale = useOverlayTextScale();
  const hfovDeg = fieldOfView(optics, view);
  const top = header?.height ?? CONTROLS.top;
  const bottom = footer?.height ?? CONTROLS.bottom;

  const stage = useMemo(
    () =>
      buildStage({ ...view, hfovDeg, textScale, controls: { top, bottom } }),
    [view, hfovDeg, textScale, top, bottom],
  );
  return { stage, onHeaderLayout, onFooterLayout };
}
