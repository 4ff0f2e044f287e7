import { createContext, useContext } from 'react';
import type { Unsubscribe } from '../../types/devices';

export interface TouchGuardControls {
  /** The whole app takes no touches for this long, or until the returned function is called. */
  block(ms: number): Unsubscribe;
  isBlocking(): boolean;
}

export const TouchGuardContext = createContext<TouchGuardControls>({
  block: () => () => {},
  isBlocking: () => false,
});

/** The controls of the `<TouchGuard>` above. Outside one, nothing is ever blocked. */
export default function useTouchGuard(): TouchGuardControls {
  return useContext(TouchGuardContext);
}
