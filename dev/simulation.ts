/** Sails the simulated boat in real time, and drives the fake phone from it and from the helm. */
import { seededRandom } from '../scripts/lib/random';
import type { FakePhone } from '../test/fakes/phone';
import { conditions } from './helm/conditions';
import { followHand } from './helm/hand';
import { Boat } from './sim/boat';
import { SAMPLE_MS, Sensors } from './sim/sensors';

const START_M = 1100;

const boat = new Boat(START_M);
const moveHand = followHand(boat);
let sailedTo = Date.now();

export function currentPose() {
  const ms = Date.now() - sailedTo;
  sailedTo += ms;
  moveHand(ms);
  return boat.sail(ms, conditions.get());
}

function applyHelm(phone: FakePhone): void {
  const { camera, location, approximate, prompted, offline, cameraBroken } =
    conditions.get();
  const { permissions } = phone;
  phone.online.set(!offline);
  phone.camera.broken.set(cameraBroken);
  permissions.replies = { camera, location, approximate };
  if (
    prompted &&
    JSON.stringify(permissions.current) !== JSON.stringify(permissions.replies)
  ) {
    // An answer changes only in Settings, which puts the app in the background for a moment.
    permissions.current = permissions.replies;
    phone.foreground.set(false);
    setTimeout(() => phone.foreground.set(true));
  }
}

export function startSimulation(phone: FakePhone): void {
  applyHelm(phone);
  conditions.subscribe(() => applyHelm(phone));

  const sensors = new Sensors(seededRandom(1));
  setInterval(() => {
    const now = conditions.get();
    const compassNoiseDeg = (now.compassAccuracyDeg / 35) ** 2;
    const { compass, fix } = sensors.sample(currentPose(), Date.now(), {
      ...now,
      compassNoiseDeg,
    });
    if (!now.compassMissing) {
      phone.compass.emit(compass);
    }
    if (fix) {
      phone.location.emit(fix);
    }
  }, SAMPLE_MS);
}
