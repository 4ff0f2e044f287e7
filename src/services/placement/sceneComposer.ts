/** From a pose to markers, remembering rows from one refresh to the next. */
import type { LatLon } from '../../types/geo';
import type {
  Horizon,
  House,
  Marker,
  Scene,
  Stage,
} from '../../types/placement';
import type { EastNorth } from '../geometry';
import { FocusPicker } from './focusPicker';
import { anyPillsTouch, foldIntoPills, type Pill } from './folding';
import { keepOnScreen } from './keepOnScreen';
import { lookOut, type Seen } from './lookout';
import { Neighborhood, type Site } from './neighborhood';
import { stackSites } from './stacking';
import { screenX, spotOnHorizon } from './stage';

/** Rows stand until the boat has gone this far and this long, or two pills meet. */
const RESTACK_M = 5;
const RESTACK_MS = 1000;

interface Pose {
  place: LatLon;
  headingDeg: number;
  horizon: Horizon;
}

/** What the rows were worked out for. */
interface Setting {
  sites: Site[];
  boat: EastNorth;
  stage: Stage;
  at: number;
}

function rowsStillHold(then: Setting | null, now: Setting): boolean {
  if (then?.stage !== now.stage || then.sites !== now.sites) {
    return false;
  }
  const movedM = Math.hypot(
    now.boat.east - then.boat.east,
    now.boat.north - then.boat.north,
  );
  return movedM < RESTACK_M || now.at - then.at < RESTACK_MS;
}

export class SceneComposer<H extends House> {
  private readonly neighborhood: Neighborhood<H>;
  private focusPicker = new FocusPicker<H>();
  private stackedFor: Setting | null = null;
  private pills: Pill<H>[] = [];

  constructor(houses: readonly H[]) {
    this.neighborhood = new Neighborhood(houses);
  }

  /** After a leap, what was on screen has no claim to stay. */
  forget(): void {
    this.focusPicker = new FocusPicker();
    this.stackedFor = null;
    this.pills = [];
  }

  compose(
    { place, headingDeg, horizon }: Pose,
    stage: Stage,
    now: number,
  ): Scene<H> {
    const boat = this.neighborhood.follow(place);
    const sites = this.neighborhood.nearby;
    const { inView, left, right } = lookOut(
      sites,
      boat,
      headingDeg,
      stage.hfovDeg,
    );
    this.pills = this.arrange(inView, { sites, boat, stage, at: now });

    const markers = this.pills.map(
      ({ site, distanceM, offDeg, row, folded }): Marker<H> => {
        const x = screenX(stage, offDeg);
        return {
          house: site.units[0],
          distanceM,
          spot: spotOnHorizon(stage, horizon, x),
          x,
          left: x - stage.pill.width / 2,
          top: stage.rowTops[row] ?? 0,
          folded,
        };
      },
    );
    keepOnScreen(markers, stage);

    const aimedAt = this.focusPicker.pick(inView, now) ?? null;
    const focus = aimedAt && {
      house: aimedAt.site.units[0],
      distanceM: aimedAt.distanceM,
      spot: spotOnHorizon(stage, horizon, screenX(stage, aimedAt.offDeg)),
    };
    return { markers, left, right, focus };
  }

  private arrange(inView: Seen<H>[], setting: Setting): Pill<H>[] {
    const { sites, boat, stage } = setting;
    if (rowsStillHold(this.stackedFor, setting)) {
      const pills = foldIntoPills(inView, stage);
      if (!anyPillsTouch(pills, stage)) {
        return pills;
      }
    }
    stackSites(sites, boat, stage, new Set(this.pills.map(pill => pill.site)));
    this.stackedFor = setting;
    inView.sort((a, b) => a.distanceM - b.distanceM);
    return foldIntoPills(inView, stage);
  }
}
