/** The compass library has one global listener and loses a stop during a start, so its calls queue. */
import CompassHeading from 'react-native-compass-heading';
import type { Unsubscribe } from '../../types/devices';
import type { LibraryHeading } from './headingFusion';

type Listener = (heading: LibraryHeading) => void;

const library: {
  start(changeThresholdDeg: number, listener: Listener): Promise<unknown>;
  stop(): Promise<unknown>;
} = CompassHeading;

let queue: Promise<unknown> = Promise.resolve();

function enqueue(call: () => Promise<unknown>): void {
  // A compass that cannot start is silent, and the Spotter reports silence.
  queue = queue.then(call).catch(() => {});
}

export function watchHeading(listener: Listener): Unsubscribe {
  let watching = true;
  enqueue(() => library.start(1, heading => watching && listener(heading)));
  return () => {
    watching = false;
    enqueue(() => library.stop());
  };
}
