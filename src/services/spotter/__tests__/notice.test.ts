import { pickNotice } from '../notice';

const GRANTED = { camera: 'granted', location: 'granted', approximate: false };

test('as each trouble is mended, the next most pressing one shows', () => {
  const situation = {
    permissions: { camera: 'denied', location: 'denied', approximate: false },
    preview: false,
    cameraWaived: false,
    cameraFailed: true,
    emptyReason: 'noAgencies',
    warmedUp: true,
    hasHeading: false,
    poorCompass: true,
    posture: 'raised',
    whereabouts: 'farAway',
    anyInRange: false,
  };
  const steps = [
    [{}, { panel: 'bothDenied' }],
    [{ cameraWaived: true }, { panel: 'locationDenied' }],
    [
      { permissions: { ...GRANTED, location: 'unasked' } },
      { panel: 'unasked' },
    ],
    [
      { permissions: { ...GRANTED, approximate: true } },
      { banner: 'noAgencies' },
    ],
    [{ emptyReason: null }, { banner: 'farAway' }],
    [{ whereabouts: 'unknown' }, { banner: 'noCompass' }],
    [{ hasHeading: true }, { banner: 'raised' }],
    [{ posture: 'level' }, { banner: 'noFix' }],
    [{ whereabouts: 'atLake' }, { banner: 'approximate' }],
    [{ anyInRange: true }, { banner: 'poorCompass' }],
    [{ poorCompass: false }, { banner: 'approximate' }],
    [{ permissions: GRANTED, anyInRange: false }, { banner: 'nothingInRange' }],
    [{ anyInRange: true }, { banner: 'cameraFailed' }],
    [{ cameraFailed: false }, null],
  ];
  for (const [mend, notice] of steps) {
    expect(pickNotice(Object.assign(situation, mend))).toEqual(notice);
  }
});
