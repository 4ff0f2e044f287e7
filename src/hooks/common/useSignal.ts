import { useSyncExternalStore } from 'react';
import type { Signal } from '../../types/devices';

export default function useSignal<T>({ subscribe, get }: Signal<T>): T {
  return useSyncExternalStore(subscribe, get);
}
