import { seededRandom } from '../../../../scripts/lib/random';
import { placeAt, rental } from '../../../../test/support/fixtures';
import { changes, expectWithin, rig } from '../../../../test/support/rig';
import { bearingToward, metersBetween, signedDeg } from '../../geometry';

const SEEDS = [1, 2, 3];

/** A minute's cruise eastward, facing a crowded north shore. */
function cruise(seed) {
  const { between } = seededRandom(seed);
  const rentals = Array.from({ length: 150 }, (_, i) => ({
    ...rental(`${i}`, 0, 0),
    ...placeAt(
      0,
      120 + between(0, 1) ** 2 * 1500,
      placeAt(90, between(-600, 1000)),
    ),
  }));
  const spotter = rig(rentals).face(0);
  const frames = spotter.run(
    60_000,
    t =>
      t % 1000 ||
      spotter.fix(placeAt(90, 0.006 * t), { speedMps: 6, courseDeg: 90 }),
  );
  return { rentals, frames };
}

test.each(SEEDS)('pills keep their rows as the boat moves (seed %d)', seed => {
  const { frames } = cruise(seed);
  const moves = frames
    .slice(1)
    .flatMap(({ markers }, i) =>
      markers.filter(({ property, top }) =>
        frames[i].markers.some(
          old => old.property === property && old.top !== top,
        ),
      ),
    );
  expect(moves.length).toBeLessThan(20);
});

test('the three nearest in mid-view have pills', () => {
  for (const { rentals, frames } of SEEDS.map(cruise)) {
    const named = frames.flatMap(({ position, markers }) =>
      rentals
        .filter(each => Math.abs(signedDeg(bearingToward(position, each))) < 15)
        .sort((a, b) => metersBetween(position, a) - metersBetween(position, b))
        .slice(0, 3)
        .map(each => markers.some(({ property }) => property === each)),
    );
    expect(named.filter(Boolean).length / named.length).toBeGreaterThan(0.93);
  }
});

test('a pill that barely fits at the edge does not blink on a rocking boat', () => {
  const spotter = rig([
    rental('edge', 75, 200),
    rental('inner', 90, 200),
  ]).fix();
  const frames = spotter.run(
    12_000,
    t => t % 20 || spotter.face(90 + 0.6 * Math.sin(t / 500)),
  );
  expect(changes(frames.map(({ markers }) => markers.length))).toBeLessThan(3);
});

describe('rows ride the horizon', () => {
  const NOTCHED = { height: 761, controls: { top: 99, bottom: 200 } };
  const SMALL_WITH_BANNER = {
    width: 320,
    height: 519,
    hfovDeg: 46,
    controls: { top: 150, bottom: 200 },
  };
  const inLine = [90, 150, 300, 500, 900, 1500, 2500].map(meters =>
    rental(`${meters}`, 0, meters),
  );
  const tilted = (view, pitchDeg, rollDeg = 0) =>
    rig(inLine, view).fix().face(0, { pitchDeg, rollDeg }).next();

  test.each([-15, -9, -3, 0, 3, 15])(
    'at %d° of pitch, the nearest pill is just above its house',
    pitchDeg => {
      const { markers } = tilted(NOTCHED, pitchDeg, 5);
      const [{ property, foot, top }] = markers;
      expect(property.id).toBe('90');
      expectWithin(foot.y - top - 40, 100, 45);
      expect(Math.min(...markers.map(marker => marker.top))).toBeGreaterThan(
        99,
      );
    },
  );

  test('a pill clears the roof of a house that fills the view', () => {
    const [{ foot, top }] = rig([rental('a', 0, 27)], NOTCHED)
      .fix()
      .face(0)
      .next().markers;
    expect(foot.y - top - 40).toBeGreaterThan(185);
  });

  test('a small screen with a banner drops rows, and covers no shore', () => {
    const { markers } = tilted(SMALL_WITH_BANNER, 0);
    expect(markers.map(({ folded }) => folded.length)).toEqual([6]);
    expect(markers[0].top + 40).toBeLessThan(519 / 2 - 32);
  });

  test('a last row that waves keep taking away does not blink', () => {
    const spotter = rig(inLine, SMALL_WITH_BANNER).fix();
    const frames = spotter.run(
      20_000,
      t => t % 20 || spotter.face(0, { pitchDeg: 2 * Math.sin(t / 500) - 5 }),
    );
    expect(changes(frames.slice(60).map(({ markers }) => markers.length))).toBe(
      0,
    );
  });

  test('waves reshuffle nothing, yet rows come back soon after a look at the deck', () => {
    const spotter = rig(inLine, NOTCHED).fix();
    const pitch = (ms, degAt) =>
      spotter.run(ms, t => t % 20 || spotter.face(0, { pitchDeg: degAt(t) }));
    const waves = pitch(25_000, t => 4 * Math.sin(t / 500) - 3).slice(60);
    expect(
      changes(waves.map(({ markers }) => markers.map(({ row }) => row).join())),
    ).toBe(0);
    pitch(1000, () => -18);
    expect(
      pitch(1500, t => Math.min(0, t / 30 - 18)).at(-1).markers,
    ).toHaveLength(tilted(NOTCHED, 0).markers.length);
  });
});
