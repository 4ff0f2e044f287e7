import { useEffect, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';
import useSignal from '../../src/hooks/common/useSignal';
import type { Signal } from '../../src/types/devices';
import type { MapViewProps } from '../../src/types/map';
import { fakeSignal } from './signal';

/** Lists its pins. Like Mapbox, it reports one failure more than once. */
export function fakeMap(online: Signal<boolean>) {
  const server = fakeSignal<'working' | 'refusing' | 'slow'>('working');
  const requests: string[] = [];

  /** What lies under the pins. */
  function useBase({ imagery, onImageryFailure }: MapViewProps) {
    const answer = useSignal(server);
    const fails = !useSignal(online) || answer === 'refusing';
    useEffect(() => {
      if (imagery) {
        requests.push(imagery);
      }
      if (imagery && fails) {
        const timers = [0, 50].map(ms => setTimeout(onImageryFailure, ms));
        return () => timers.forEach(timer => clearTimeout(timer));
      }
    }, [imagery, fails, onImageryFailure]);
    return imagery && !fails && answer === 'working' ? imagery : 'grey';
  }

  function MapView(props: MapViewProps) {
    const { ref, pins, start, userPlace, onMove, onPinPress } = props;
    const [viewpoint, goTo] = useState(start);
    useImperativeHandle(ref, () => ({ goTo }), []);
    useEffect(() => onMove(viewpoint), [viewpoint, onMove]);

    return (
      <View testID="map" aria-valuetext={JSON.stringify(viewpoint)}>
        <View testID={`base-${useBase(props)}`} />
        {userPlace && <View testID="puck" />}
        {pins.features.map(({ properties: { id, color } }) => (
          <Pressable
            key={id}
            testID={`pin-${id}`}
            style={{ backgroundColor: color }}
            onPress={() => onPinPress(id)}
          />
        ))}
      </View>
    );
  }

  return { MapView, useBase, server, requests };
}
