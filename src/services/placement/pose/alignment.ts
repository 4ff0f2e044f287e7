/**
 * The user's correction to the compass. A compass errs by a curve over the
 * heading, and each Align measures one point of it. A least-squares fit to those
 * points gives the correction, and the doubt that remains, at every heading.
 */
import { RADIANS, signedDeg } from '../../geometry';

/** The usual size of the curve's constant and its two harmonics, as shares of the whole error. */
const SHARES = { constant: 0.45, first: 0.8, second: 0.4 };
/** No Align removes this much: the hand's aim, and the compass's own wander. */
const RESIDUE_DEG = 1.5;
/** How far the curve may miss an older Align, as a share of the whole error. */
const OLDER_SHARE = 0.3;
/** A new Align replaces those made at about the same heading. */
const SAME_HEADING_DEG = 20;
/** The error changes as the phone moves about the boat, so the doubt returns. */
const TRUST_MS = 30 * 60_000;

interface Measurement {
  headingDeg: number;
  correctionDeg: number;
  /** The doubt about the compass itself at the time. */
  deviationDeg: number;
  at: number;
}

type Terms = number[];

function termsAt(headingDeg: number): Terms {
  const angle = headingDeg * RADIANS;
  return [
    SHARES.constant,
    SHARES.first * Math.sin(angle),
    SHARES.first * Math.cos(angle),
    SHARES.second * Math.sin(2 * angle),
    SHARES.second * Math.cos(2 * angle),
  ];
}

const dot = (a: Terms, b: Terms) =>
  a.reduce((sum, term, i) => sum + term * (b[i] ?? 0), 0);

const plus = (a: Terms, b: Terms, times: number) =>
  a.map((term, i) => term + (b[i] ?? 0) * times);

export class Alignment {
  private curve = termsAt(0).fill(0);
  /** What each measurement took from the doubt about the curve's terms. */
  private readonly learned: Terms[] = [];
  private readonly largestDeg: number;

  /** The newest comes last, and the curve passes right through it. */
  constructor(readonly measurements: readonly Measurement[] = []) {
    measurements.forEach(({ headingDeg, correctionDeg }, index) => {
      const terms = termsAt(headingDeg);
      const gain = this.learned.reduce(
        (rest, known) => plus(rest, known, -dot(known, terms)),
        terms,
      );
      const noise = index === measurements.length - 1 ? 0 : OLDER_SHARE;
      const variance = dot(gain, terms) + noise ** 2;
      const miss = correctionDeg - dot(this.curve, terms);
      this.curve = plus(this.curve, gain, miss / variance);
      this.learned.push(gain.map(term => term / Math.sqrt(variance)));
    });
    this.largestDeg = Math.max(
      0,
      ...measurements.map(({ correctionDeg }) => Math.abs(correctionDeg)),
    );
  }

  with(newest: Measurement): Alignment {
    const elsewhere = this.measurements.filter(
      ({ headingDeg }) =>
        Math.abs(signedDeg(headingDeg - newest.headingDeg)) > SAME_HEADING_DEG,
    );
    return new Alignment([...elsewhere, newest]);
  }

  /** `deviationDeg` is the doubt about a compass that has had no Align. */
  read(headingDeg: number, deviationDeg: number, now: number) {
    const newest = this.measurements.at(-1);
    if (!newest) {
      return { correctionDeg: 0, deviationDeg };
    }
    const terms = termsAt(headingDeg);
    const knownShare =
      this.learned.reduce((sum, known) => sum + dot(known, terms) ** 2, 0) *
      Math.exp((newest.at - now) / TRUST_MS);
    // A compass that needed a large correction is worse than it claims.
    const wholeDeg = Math.max(deviationDeg, this.largestDeg / 2);
    // One whose claim has changed has been disturbed or calibrated since.
    const changeDeg = deviationDeg - newest.deviationDeg;
    return {
      correctionDeg: dot(this.curve, terms),
      deviationDeg: Math.sqrt(
        wholeDeg ** 2 * Math.max(0, 1 - knownShare) +
          (RESIDUE_DEG ** 2 + changeDeg ** 2) * knownShare,
      ),
    };
  }
}
