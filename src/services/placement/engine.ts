/** The placement engine: readings in, frames out. It has no clock and does no I/O. */
import { POOR_COMPASS_DEG, REFRESH_MS } from '../../constants/spotter';
import type { LatLon } from '../../types/geo';
import type { Frame, House, Stage } from '../../types/placement';
import type { CompassReading, Fix } from '../../types/sensors';
import { isWeakFix } from '../fixQuality';
import { compassDeg } from '../geometry';
import { AttitudeTracker } from './attitudeTracker';
import { PositionTracker } from './positionTracker';
import { SceneComposer } from './sceneComposer';
import { findHorizon } from './stage';

/** The horizon is lost at the view's edge, and found again this far from its middle. */
const HORIZON_LOST = 0.5;
const HORIZON_FOUND = 0.4;

export class PlacementEngine<H extends House> {
  /** Added to the compass's heading: the user's own correction. */
  alignmentDeg = 0;
  private attitude = new AttitudeTracker();
  private position = new PositionTracker();
  private composer = new SceneComposer<H>([]);
  private mooring: LatLon | null = null;
  private pointedAway = false;
  private refreshedAt = -Infinity;
  private attitudeStart: number | undefined;
  private positionStart: number | LatLon | undefined;

  setHouses(houses: readonly H[]): void {
    this.composer = new SceneComposer(houses);
  }

  /** Holds the position at one place whatever the GPS says or, with null, lets it go. */
  setFixedPosition(place: LatLon | null): void {
    this.mooring = place;
    this.position = new PositionTracker();
  }

  addCompassReading(reading: CompassReading, now: number): void {
    this.attitude.add(reading, now);
  }

  addFix(fix: Fix, now: number): void {
    if (!this.mooring) {
      this.position.add(fix, now);
    }
  }

  /** Call it every `REFRESH_MS`, with the same `stage` object until the view changes. */
  refresh(stage: Stage, now: number): Frame<H> {
    if (now < this.refreshedAt) {
      // The clock was set back, and every new reading would look out of order.
      this.attitude = new AttitudeTracker();
      this.position = new PositionTracker();
    }
    this.refreshedAt = now;

    const attitude = this.attitude.read(now, REFRESH_MS);
    const tracked = this.position.read(now + REFRESH_MS);
    const place = this.mooring ?? tracked?.place ?? null;

    const positionStart = this.mooring ?? tracked?.startedAt;
    const relocated = positionStart !== this.positionStart;
    const leapt = relocated || attitude?.startedAt !== this.attitudeStart;
    this.positionStart = positionStart;
    this.attitudeStart = attitude?.startedAt;
    if (relocated) {
      this.composer.forget();
    }

    const headingDeg =
      attitude && compassDeg(attitude.headingDeg + this.alignmentDeg);
    const horizon = findHorizon(
      stage,
      attitude?.pitchDeg ?? 0,
      attitude?.rollDeg ?? 0,
    );
    this.pointedAway =
      Math.abs(horizon.drop) >
      stage.height * (this.pointedAway ? HORIZON_FOUND : HORIZON_LOST);
    const { markers, left, right, focus } =
      place && headingDeg !== null
        ? this.composer.compose({ place, headingDeg, horizon }, stage, now)
        : { markers: [], left: 0, right: 0, focus: null };

    const fix = this.position.latest;
    return {
      markers,
      left,
      right,
      focus,
      glideMs: leapt ? 0 : REFRESH_MS,
      horizon,
      headingDeg,
      poorCompass: (attitude?.accuracyDeg ?? Infinity) > POOR_COMPASS_DEG,
      pointedAway: this.pointedAway,
      position: place,
      gps: fix && {
        accuracyM: fix.accuracyM,
        weak: isWeakFix(fix, now),
      },
    };
  }
}
