import { useEffect, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';
import useSignal from '../../src/hooks/common/useSignal';
import { createSignal } from '../../src/services/signal';
import type { Signal } from '../../src/types/devices';
import type { MapViewProps } from '../../src/types/map';
import type { MapStyle } from '../../src/types/settings';

/** Lists its pins. Like Mapbox, it caches imagery, and reports one failure more than once. */
export function fakeMap(online: Signal<boolean>) {
  const server = createSignal<'working' | 'refusing' | 'slow'>('working');
  const cache = createSignal<MapStyle[]>([]);
  const requests: string[] = [];

  /** What lies under the pins. */
  function useBase({ imagery, attempt, onImageryFailure }: MapViewProps) {
    useEffect(() => {
      requests.push(imagery);
      if (!online.get() || server.get() === 'refusing') {
        const timers = [0, 50].map(ms => setTimeout(onImageryFailure, ms));
        return () => timers.forEach(timer => clearTimeout(timer));
      }
      if (server.get() === 'working') {
        cache.set([...cache.get(), imagery]);
      }
    }, [imagery, attempt, onImageryFailure]);
    return useSignal(cache).includes(imagery) ? imagery : 'grey';
  }

  function MapView(props: MapViewProps) {
    const { ref, pins, selection, puck, start, onMove, onTap } = props;
    const [viewpoint, goTo] = useState(start);
    useImperativeHandle(ref, () => ({ goTo }), []);
    useEffect(() => onMove(viewpoint), [viewpoint, onMove]);

    return (
      <View testID="map" aria-valuetext={JSON.stringify(viewpoint)}>
        <View testID={`base-${useBase(props)}`} />
        {puck.features.length > 0 && <View testID="puck" />}
        {pins.features.map(pin => {
          const { id, color } = pin.properties;
          const [lon = 0, lat = 0] = pin.geometry.coordinates;
          return (
            <Pressable
              key={id}
              testID={`pin-${id}`}
              style={{ backgroundColor: color }}
              onPress={() => onTap({ features: [pin], lat, lon })}
            />
          );
        })}
        {selection.features.map(({ properties: { id } }) => (
          <View key={id} testID={`selected-${id}`} />
        ))}
      </View>
    );
  }

  return { MapView, useBase, server, requests };
}
