import { seededRandom } from '../../../../scripts/lib/random';
import { placeAt, rental } from '../../../../test/support/fixtures';
import { rig } from '../../../../test/support/rig';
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
      markers.filter(({ house, top }) =>
        frames[i].markers.some(old => old.house === house && old.top !== top),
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
        .map(each => markers.some(({ house }) => house === each)),
    );
    expect(named.filter(Boolean).length / named.length).toBeGreaterThan(0.93);
  }
});
