/** Everything that the app asks of the phone. An entry point hands these in. */
import type { ComponentType } from 'react';
import type { MapViewProps } from './map';
import type { CameraOptics, CompassReading, Fix } from './sensors';

export type Unsubscribe = () => void;

export interface CameraProps {
  /** The picture is showing. Called again whenever its optics change. */
  onPicture: (optics: CameraOptics) => void;
  /** There is no picture. `onPicture` follows if the camera recovers. */
  onFailure: () => void;
}

export interface CompassProps {
  /** A still phone may go silent, and one with no compass never reports. */
  onReading: (reading: CompassReading) => void;
}

export interface LocationDevice {
  /** A watch started without permission stays silent until it is restarted. */
  watch(onFix: (fix: Fix) => void): Unsubscribe;
}

export type PermissionAnswer = 'granted' | 'unasked' | 'denied';

export interface PermissionAnswers {
  camera: PermissionAnswer;
  location: PermissionAnswer;
  /** Location is granted, but only to within kilometers. */
  approximate: boolean;
}

export interface PermissionsDevice {
  /** Never raises a prompt. */
  check(): Promise<PermissionAnswers>;
  /** Prompts for whichever of the two can still be asked for. */
  request(): Promise<PermissionAnswers>;
  openSettings(): Promise<void>;
}

/** A value that changes, in the shape that `useSyncExternalStore` takes. */
export interface Signal<T> {
  get: () => T;
  subscribe: (onChange: () => void) => Unsubscribe;
}

export interface LinksDevice {
  /** Rejects when the system cannot open the address. */
  open(url: string): Promise<void>;
}

export interface FilesDevice {
  /** The text of a file that ships in the app's bundle. */
  readBundled(name: string): Promise<string>;
}

interface StorageDevice {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Clock {
  /** Milliseconds, for measuring time. */
  now(): number;
  /** Milliseconds since 1970. It steps when the phone sets its time. */
  wallTime(): number;
  after(delayMs: number, run: () => void): Unsubscribe;
}

export interface ScreenDevice {
  /** Holds the screen on until the returned function is called. */
  keepAwake(): Unsubscribe;
}

export interface BackButtonDevice {
  /** Takes over Android's back button. The newest listener alone hears it. */
  intercept(onPress: () => void): Unsubscribe;
}

export interface Devices {
  /** Fills its parent, cropped to cover it, and runs only while mounted. */
  Camera: ComponentType<CameraProps>;
  /** Draws nothing, and runs only while mounted. */
  Compass: ComponentType<CompassProps>;
  MapView: ComponentType<MapViewProps>;
  location: LocationDevice;
  permissions: PermissionsDevice;
  online: Signal<boolean>;
  /** False while the app is in the background. */
  foreground: Signal<boolean>;
  links: LinksDevice;
  files: FilesDevice;
  storage: StorageDevice;
  clock: Clock;
  screen: ScreenDevice;
  backButton: BackButtonDevice;
}
