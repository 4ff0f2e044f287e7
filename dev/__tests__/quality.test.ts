/** Ceilings a little above the benchmark's figures, on fewer trips, so that a regression is noticed. */
import { catalogOf } from '../bench/catalogs';
import { gradeAnswers } from '../bench/gradeAnswers';
import { gradePlacement, meanGrade } from '../bench/gradePlacement';
import { askingTrips } from '../bench/questions';
import { simulateAll } from '../bench/trips';
import { enginePlacer } from '../replay/playTrip';

const SEED = 2;
const catalog = catalogOf(1000);

test('stems stay close and steady, and pills keep their rows', () => {
  const grade = meanGrade(
    simulateAll(catalog, SEED, 30_000).map(run =>
      gradePlacement(run, enginePlacer(run.trip)),
    ),
  );
  expect(grade.aim).toBeLessThan(0.75);
  expect(grade.aim95).toBeLessThan(1.6);
  expect(grade.shake).toBeLessThan(0.35);
  expect(grade.churn).toBeLessThan(3);
  expect(grade.drawn).toBeGreaterThan(3.5);
});

test('answers are seldom wrong, and not by saying nothing', () => {
  const grade = gradeAnswers(
    askingTrips(catalog, SEED, 12),
    'trip',
    enginePlacer,
  );
  expect(grade.wrong).toBeLessThan(2.5);
  expect(grade.found).toBeGreaterThan(86);
  expect(grade.sure).toBeGreaterThan(8);
  expect(grade.cleared).toBeGreaterThan(70);
});
