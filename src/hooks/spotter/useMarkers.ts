/**
 * Splits each frame's markers in two: positions go to shared values, which glide
 * on the UI thread, and only a change of words reaches React.
 */
import { useCallback, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { createSignal } from '../../services/signal';
import { distanceText } from '../../services/wording';
import type { Property } from '../../types/catalog';
import type { Frame, Marker } from '../../types/placement';
import type { PressPill, ShownMarker } from '../../types/spotter';
import { glide } from './glide';

export default function useMarkers(
  open: (rentals: readonly Property[]) => void,
) {
  const [shown] = useState(() => createSignal<ShownMarker[]>([], shallowEqual));
  const placed = useRef<Marker<Property>[]>([]);
  const pressed = useRef<Property>(null);

  function show({ markers, answer, position, glideMs }: Frame<Property>) {
    placed.current = markers;
    const arriving = new Map(markers.map(marker => [marker.property, marker]));

    function update(
      { property, foot, left, top, ...marker }: Marker<Property>,
      old?: ShownMarker,
    ): ShownMarker {
      return {
        property,
        distance: distanceText(marker.distanceM, position?.accuracyM),
        inSight: marker.inSight,
        // A target that unmounts under a finger never hears it lift.
        more:
          old && property === pressed.current ? old.more : marker.folded.length,
        named: property === answer.candidates[0]?.matches[0],
        gone: false,
        place: glide(old?.place, { ...foot, left, top }, glideMs),
      };
    }

    // Those that stay keep their order, so that React moves no native view.
    const staying = shown.get().flatMap(old => {
      const marker = arriving.get(old.property);
      arriving.delete(old.property);
      if (!marker && old.property !== pressed.current) {
        return [];
      }
      const next = marker ? update(marker, old) : { ...old, gone: true };
      return shallowEqual(old, next) ? old : next;
    });
    shown.set([
      ...staying,
      ...Array.from(arriving.values(), marker => update(marker)),
    ]);
  }

  const press = useCallback<PressPill>(
    (property, part) => {
      pressed.current = property;
      const marker = placed.current.find(each => each.property === property);
      const behind = part === 'more' && marker ? marker.folded : [];
      return lifted => {
        pressed.current = null;
        if (lifted) {
          open([property, ...behind]);
        }
      };
    },
    [open],
  );

  return { shown, press, show };
}
