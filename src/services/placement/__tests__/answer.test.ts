import {
  BOAT,
  offset,
  POINT_OF_LAND,
  rental,
} from '../../../../test/support/fixtures';
import { changes, expectWithin, rig } from '../../../../test/support/rig';

const said = ({ answer }) =>
  [answer.kind, ...answer.candidates.map(({ id }) => id)].join(' ');
const northward = (rentals, options) =>
  rig(rentals, options).fix().face(0).next();

test.each([
  ['a near rental', 'sure a', [rental('a', 1, 100)]],
  ['a far rental', 'maybe a', [rental('a', 0, 600)]],
  ['the edge of a rental that fills the view', 'sure a', [rental('a', 20, 27)]],
  ['the house next door to a near rental', 'none', [rental('a', 20, 100)]],
  [
    'the gap between two rentals',
    'maybe b a',
    [rental('a', -6, 150), rental('b', 4, 150)],
  ],
  [
    'the nearer of two in line',
    'maybe near far',
    [rental('far', 0, 900), rental('near', 1, 300)],
  ],
])('aimed at %s, the answer is "%s"', (_what, answer, rentals) => {
  expect(said(northward(rentals))).toBe(answer);
});

test('a house that fills the view wins over any behind its edge', () => {
  const behind = [0, 1, 2].map(i => rental(`${i}`, i, 320));
  expect(
    northward([...behind, rental('near', 15, 27)]).answer.candidates[0].id,
  ).toBe('near');
});

test('a hidden rental is never the answer, and the way to one in sight is given', () => {
  const frame = northward(
    [rental('hidden', 0, 930), rental('seen', -30, 260)],
    { shoreline: POINT_OF_LAND },
  );
  expect(said(frame)).toBe('none');
  expectWithin(frame.answer.turnDeg, -30, 0.01);
});

test('seen along the shore, where neighbors crowd it, a rental is not sure', () => {
  const from = (bearingDeg, meters) => {
    const target = rental('a', 0, 220);
    const place = rental('boat', bearingDeg, meters);
    const spotter = rig([target], { shoreline: POINT_OF_LAND }).fix(place);
    return said(
      spotter.face(spotter.face(180).next().answer.turnDeg + 180).after(1000),
    );
  };
  // Both lie 130 m from it.
  expect([from(0, 90), from(-35, 208)]).toEqual(['sure a', 'maybe a']);
});

test('aimed at the shore in front of a coordinate that lies well back, it may be that rental', () => {
  const setBack = rental('a', 0, 0, offset(-200, 320));
  // The house itself stands at −200, 225.
  const spotter = rig([setBack], { shoreline: POINT_OF_LAND }).fix(
    offset(-100, 100),
  );
  expect(said(spotter.face(321.3).next())).toBe('maybe a');
});

test('from a rental’s own deck, facing away, it is not the answer', () => {
  expect(said(northward([rental('a', 70, 8)]))).toBe('none');
});

test.each([
  ['compass', { accuracyDeg: 40 }, {}],
  ['GPS', {}, { accuracyM: 65 }],
])('with a poor %s, it cannot tell', (_sensor, compass, gps) => {
  expect(
    said(
      rig([rental('a', 0, 100)])
        .fix(BOAT, gps)
        .face(0, compass)
        .next(),
    ),
  ).toBe('unknown');
});

test('the doubt grows with the compass’s error, the GPS’s and the house’s width in the view', () => {
  const doubt = (meters, accuracyDeg, accuracyM) =>
    rig([rental('a', 0, meters)])
      .fix(BOAT, { accuracyM })
      .face(0, { accuracyDeg })
      .next().answer.doubtDeg;
  for (const worse of [
    doubt(200, 20, 5),
    doubt(200, 10, 30),
    doubt(50, 10, 5),
  ]) {
    expect(worse).toBeGreaterThan(doubt(200, 10, 5) + 2);
  }
});

test('a rental that the filters hide is still the answer, with no marker', () => {
  const spotter = rig([rental('a', 0, 100)])
    .fix()
    .face(0);
  spotter.engine.setMatches([]);
  expect(spotter.next()).toMatchObject({
    markers: [],
    answer: { kind: 'sure', candidates: [{ id: 'a', matches: [] }] },
  });
});

test.each([
  ['between two rentals', [rental('a', 88, 300), rental('b', 92, 300)], 0.7],
  ['at the edge of the doubt', [rental('a', 98.8, 300)], 0.6],
])(
  'the answer does not flicker on a boat that rocks %s',
  (_where, rentals, swayDeg) => {
    const spotter = rig(rentals).fix();
    const rocking = spotter.run(
      12_000,
      t => t % 20 || spotter.face(90 + swayDeg * Math.sin(t / 400)),
    );
    expect(changes(rocking.slice(40).map(frame => said(frame)))).toBe(0);
    expect(spotter.face(96).after(700).answer.candidates[0].id).toBe(
      rentals.at(-1).id,
    );
  },
);

test('wherever a swaying hand aims, the answer settles', () => {
  for (let offDeg = 0; offDeg < 13; offDeg += 0.2) {
    const spotter = rig([rental('a', 90 + offDeg, 150)]).fix();
    const frames = spotter.run(
      6000,
      t => t % 20 || spotter.face(90 + 0.15 * Math.sin(t / 400)),
    );
    expect(changes(frames.slice(10).map(said))).toBeLessThan(2);
  }
});

test('a quick pan does not flash the houses that it passes', () => {
  const spotter = rig([rental('a', 90, 300)]).fix();
  const frames = spotter.run(1500, t => t % 20 || spotter.face(0.12 * t));
  expect(new Set(frames.map(said))).toEqual(new Set(['none']));
});
