/** `npm run -s replay -- TRIP.json` prints one JSON line for each refresh. */
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { runCommand } from '../../scripts/lib/command';
import { PILL } from '../../src/services/placement/projection/stage';
import { enginePlacer, playTrip, type Drawing } from './playTrip';
import { tripSchema } from './trip';

function toLine({ glideMs, markers, counts, answer }: Drawing) {
  return {
    glideMs,
    markers: markers.map(({ property, foot, left, top, inSight }) => ({
      id: property.id,
      x: foot.x,
      box: [left, top, PILL.width, PILL.height],
      inSight,
    })),
    folded: counts.inView - markers.length,
    left: counts.left,
    right: counts.right,
    answer: {
      kind: answer.kind === 'unknown' ? 'maybe' : answer.kind,
      id: answer.candidates[0]?.id,
    },
  };
}

runCommand(() => {
  const [, , file] = process.argv;
  if (!file) {
    throw new Error('Usage: npm run -s replay -- TRIP.json');
  }
  const trip = tripSchema.safeParse(
    JSON.parse(new TextDecoder().decode(readFileSync(file))),
  );
  if (!trip.success) {
    throw new Error(`${file} is not a trip:\n${z.prettifyError(trip.error)}`);
  }
  for (const { t, frame } of playTrip(trip.data, enginePlacer(trip.data))) {
    console.log(JSON.stringify({ t, ...toLine(frame) }));
  }
});
