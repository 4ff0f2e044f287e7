/** The placement engine: pose, then layout, then projection. It has no clock and does no I/O. */
import { REFRESH_MS } from '../../constants/spotter';
import type { Shoreline } from '../../types/catalog';
import type { Frame, Placeable, Stage } from '../../types/placement';
import type { Position } from '../../types/pose';
import { lengthOf, toPlane } from '../geometry';
import { layOut, LEEWAY_M, type Layout } from './layout/layOut';
import { toShore, type Shore } from './layout/shore';
import { filterSites, toSites, type Site } from './layout/sites';
import { PoseTracker } from './pose/poseTracker';
import { findFraming, type Framing } from './projection/framing';
import { EMPTY_SCENE, project } from './projection/project';
import { gridFor } from './projection/rows';

/** A layout stands until the boat has gone this far and this long, either slowly or fast. */
const LAYOUT_LIVES = [
  { meters: 5, ms: 3000 },
  { meters: 10, ms: 1000 },
];

/** What shows before the first refresh. */
export const BLANK_FRAME: Frame<never> = {
  ...EMPTY_SCENE,
  glideMs: 0,
  horizon: { drop: 0, rollDeg: 0 },
  posture: 'level',
  position: null,
  attitude: null,
};

export class PlacementEngine<P extends Placeable> {
  private readonly shore: Shore | null;
  private readonly allSites: Site<P>[];
  private sites: Site<P>[];
  private withLandmarks = false;
  private layout: Layout<P> | null = null;
  private laidOutFor: { stage: Stage; rowCount: number; at: number } | null =
    null;
  private framing: Framing | null = null;
  private frame: Frame<P> = BLANK_FRAME;

  constructor(
    {
      properties,
      shoreline,
    }: { properties: readonly P[]; shoreline?: Shoreline },
    readonly pose = new PoseTracker(),
  ) {
    this.shore = shoreline ? toShore(shoreline) : null;
    this.allSites = toSites(properties, this.shore);
    this.sites = this.allSites;
  }

  /** Only these get markers. */
  setMatches(matches: readonly P[]): void {
    this.sites = filterSites(this.allSites, new Set(matches));
    this.laidOutFor = null;
  }

  showLandmarks(shown: boolean): void {
    this.withLandmarks = shown;
    this.laidOutFor = null;
  }

  /** As of the last refresh. */
  isInSight(property: P): boolean {
    return (this.layout?.inSight ?? []).some(({ site }) =>
      site.matches.includes(property),
    );
  }

  /** Call it every `REFRESH_MS`, with the same `stage` object until the view changes. */
  refresh(stage: Stage, now: number): Frame<P> {
    const { position, attitude } = this.pose.read(now);
    const before =
      position?.startedAt === this.frame.position?.startedAt &&
      attitude?.startedAt === this.frame.attitude?.startedAt
        ? this.frame
        : null;

    const framing = findFraming(stage, attitude, before && this.framing);
    const scene =
      position && attitude && framing.posture === 'level'
        ? project(
            this.layoutFor(position, stage, framing.rowCount, now),
            { at: now, position, attitude },
            framing,
            before ?? EMPTY_SCENE,
          )
        : EMPTY_SCENE;

    this.framing = framing;
    this.frame = {
      // After a leap, a glide would sweep labels across other houses.
      glideMs: before ? REFRESH_MS : 0,
      horizon: framing.horizon,
      posture: framing.posture,
      position,
      attitude,
      ...scene,
    };
    return this.frame;
  }

  private layoutFor(
    position: Position,
    stage: Stage,
    rowCount: number,
    now: number,
  ): Layout<P> {
    const { layout, laidOutFor, sites, shore, withLandmarks } = this;
    const movedM = layout
      ? lengthOf(toPlane(layout.origin, position))
      : Infinity;
    const before = movedM < LEEWAY_M ? layout : null;
    if (
      before &&
      laidOutFor?.stage === stage &&
      laidOutFor.rowCount === rowCount &&
      LAYOUT_LIVES.every(
        ({ meters, ms }) => movedM < meters || now - laidOutFor.at < ms,
      )
    ) {
      return before;
    }
    this.laidOutFor = { stage, rowCount, at: now };
    const showing = [...(before?.rows ?? [])].filter(([site]) =>
      this.frame.markers.some(({ property }) => property === site.matches[0]),
    );
    this.layout = layOut(position, {
      sites,
      shore,
      grid: gridFor(stage, rowCount),
      withLandmarks,
      wereInSight: before?.inSight ?? [],
      showing: new Map(showing),
    });
    this.sites = this.layout.sites;
    return this.layout;
  }
}
