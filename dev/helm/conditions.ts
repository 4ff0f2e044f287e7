/** What the helm sets. It is kept in the browser, so a reload relaunches only the app. */
import { createSignal } from '../../src/services/signal';
import type { PermissionAnswer } from '../../src/types/devices';
import type { Sailing } from '../sim/boat';

export interface Conditions extends Sailing {
  compassAccuracyDeg: number;
  compassBiasDeg: number;
  compassMissing: boolean;
  gpsLost: boolean;
  cameraBroken: boolean;
  offline: boolean;
  camera: PermissionAnswer;
  location: PermissionAnswer;
  approximate: boolean;
  /** The app has raised its prompts, so the answers above are in force. */
  prompted: boolean;
}

const FAIR_DAY: Conditions = {
  place: 'cruising',
  speedMps: 3,
  waves: 0.3,
  compassAccuracyDeg: 10,
  compassBiasDeg: 0,
  compassMissing: false,
  gpsLost: false,
  cameraBroken: false,
  offline: false,
  camera: 'granted',
  location: 'granted',
  approximate: false,
  prompted: false,
};

export const conditions = createSignal<Conditions>({
  ...FAIR_DAY,
  ...JSON.parse(localStorage.getItem('helm') ?? '{}'),
});

export function setConditions(changes: Partial<Conditions>): void {
  conditions.set({ ...conditions.get(), ...changes });
  localStorage.setItem('helm', JSON.stringify(conditions.get()));
}
