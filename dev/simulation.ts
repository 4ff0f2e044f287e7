/** Sails the simulated boat in real time, and drives the fake phone from it and from the helm. */
import { seededRandom } from '../scripts/lib/random';
import type { FakePhone } from '../test/fakes/phone';
import { conditions } from './helm/conditions';
import { followHand } from './helm/hand';
import { Boat, type TruePose } from './sim/boat';
import { cruiseFrom } from './sim/route';
import { PICTURE_AGE_MS, SAMPLE_MS, Sensors } from './sim/sensors';

const START_M = 1100;
const STEP_MS = 2;

const boat = new Boat(cruiseFrom(START_M));
const moveHand = followHand(boat);
let sailedTo = performance.now();
let pose = boat.sail(0, conditions.get());
/** From the pose that the picture shows up to the present. */
let recent: TruePose[] = [];

function currentPose(): TruePose {
  for (; sailedTo + STEP_MS <= performance.now(); sailedTo += STEP_MS) {
    recent = [...recent, pose].slice(-PICTURE_AGE_MS / STEP_MS);
    moveHand(STEP_MS);
    pose = boat.sail(STEP_MS, conditions.get());
  }
  return pose;
}

export function picturedPose(): TruePose {
  const present = currentPose();
  return recent[0] ?? present;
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
  let compassBias = { deg: 0, atHeadingDeg: 0 };
  setInterval(() => {
    const now = conditions.get();
    if (now.compassBiasDeg !== compassBias.deg) {
      compassBias = {
        deg: now.compassBiasDeg,
        atHeadingDeg: currentPose().headingDeg,
      };
    }
    const compassNoiseDeg = (now.compassAccuracyDeg / 35) ** 2;
    const { compass, fix } = sensors.sample(currentPose(), phone.clock.now(), {
      ...now,
      compassNoiseDeg,
      compassBias,
    });
    if (!now.compassMissing) {
      phone.compass.emit(compass);
    }
    if (fix) {
      const ageMs = phone.clock.now() - fix.takenAt;
      phone.location.emit({ ...fix, takenAt: Date.now() - ageMs });
    }
  }, SAMPLE_MS);
}
