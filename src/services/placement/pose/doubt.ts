import type { Frame } from '../../../types/placement';
import type { Position } from '../../../types/pose';

/** About a lot's width. */
const VAGUE_M = 40;

export const isVague = ({ weak, accuracyM }: Position) =>
  weak || accuracyM > VAGUE_M;

/** Whether the sensors are too poor to tell one house from the next. */
export const isDoubtful = ({
  position,
  attitude,
}: Pick<Frame<unknown>, 'position' | 'attitude'>) =>
  !attitude || attitude.poor || !position || isVague(position);
