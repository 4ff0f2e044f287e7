/** `npm run -s replay -- TRIP.json` prints one JSON line for each refresh. */
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { runCommand } from '../../scripts/lib/command';
import { PlacementEngine } from '../../src/services/placement/engine';
import { playTrip } from './playTrip';
import { tripSchema } from './trip';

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
  for (const { t, stage, frame } of playTrip(
    trip.data,
    new PlacementEngine(),
  )) {
    const { width, height } = stage.pill;
    const { glideMs, left, right } = frame;
    const markers = frame.markers.map(marker => ({
      id: marker.house.id,
      x: marker.spot.x,
      box: [marker.left, marker.top, width, height],
    }));
    const folded = frame.markers.flatMap(marker => marker.folded).length;
    console.log(JSON.stringify({ t, glideMs, markers, folded, left, right }));
  }
});
