import { pickNotice } from '../spotterNotice';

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
    pointedAway: true,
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
    [{ emptyReason: null }, { banner: 'approximate' }],
    [{ permissions: GRANTED }, { banner: 'farAway' }],
    [{ whereabouts: 'unknown' }, { banner: 'pointedAway' }],
    [{ pointedAway: false }, { banner: 'noCompass' }],
    [{ hasHeading: true }, { banner: 'poorCompass' }],
    [{ poorCompass: false }, { banner: 'noFix' }],
    [{ whereabouts: 'atLake' }, { banner: 'cameraFailed' }],
    [{ cameraFailed: false }, { banner: 'nothingInRange' }],
    [{ anyInRange: true }, null],
  ];
  for (const [mend, notice] of steps) {
    expect(pickNotice(Object.assign(situation, mend))).toEqual(notice);
  }
});
