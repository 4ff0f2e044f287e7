/** Seeded chance, for the sample listings and the simulated boat. */
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export function seededRandom(seed: number) {
  const generator = mersenne(seed);
  const unit = () => uniformFloat64(generator);
  return {
    between: (low: number, high: number) => low + (high - low) * unit(),
    chance: (probability: number) => unit() < probability,
    /** Normally distributed around zero. */
    normal: (deviation: number) =>
      deviation *
      Math.sqrt(-2 * Math.log(1 - unit())) *
      Math.cos(2 * Math.PI * unit()),
    pick: <T>(choices: readonly [T, ...T[]]): T =>
      choices[Math.floor(unit() * choices.length)] ?? choices[0],
  };
}

export type Random = ReturnType<typeof seededRandom>;
