/** The passenger's hand: drags on the picture and the arrow keys turn the phone. */
import { clamp } from '../../src/services/geometry';
import type { Boat } from '../sim/boat';

/** The camera's canvas or, behind the gradient, the bare screen. */
const PICTURE = '.shore, [data-testid=spotter]';
const DEG_PER_PIXEL = 0.12;
const FOLLOW_MS = 90;
const KEYS: Record<string, [turn: number, tilt: number]> = {
  ArrowLeft: [-3, 0],
  ArrowRight: [3, 0],
  ArrowUp: [0, 3],
  ArrowDown: [0, -3],
};

/** Returns the step that eases the phone toward where it is wanted. */
export function followHand({ aim }: Boat): (ms: number) => void {
  const wanted = { ...aim };
  const arm = { ...aim };
  function move(turn: number, tilt: number) {
    wanted.turnDeg += turn;
    wanted.tiltDeg = clamp(wanted.tiltDeg + tilt, -60, 60);
  }

  let dragging = false;
  addEventListener('pointerdown', ({ target }) => {
    dragging = target instanceof Element && target.matches(PICTURE);
  });
  addEventListener('pointermove', ({ buttons, movementX, movementY }) => {
    if (dragging && buttons) {
      move(-movementX * DEG_PER_PIXEL, movementY * DEG_PER_PIXEL);
    }
  });
  addEventListener('keydown', ({ key, target }) => {
    const step = KEYS[key];
    if (
      step &&
      !(
        target instanceof Element &&
        target.matches('select, [type=range], .maplibregl-canvas')
      )
    ) {
      move(...step);
    }
  });

  // Easing twice gives the arm some weight: it neither starts nor stops at once.
  return ms => {
    const share = 1 - Math.exp(-ms / FOLLOW_MS);
    for (const axis of ['turnDeg', 'tiltDeg'] as const) {
      arm[axis] += (wanted[axis] - arm[axis]) * share;
      aim[axis] += (arm[axis] - aim[axis]) * share;
    }
  };
}
