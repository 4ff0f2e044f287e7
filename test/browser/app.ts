/** The browser tests' fixture and steps. Any console error fails a test. */
import { test as base, expect } from '@playwright/test';

export const CONTROLS = [
  'button',
  'switch',
  'checkbox',
  'radio',
  'slider',
  'tab',
]
  .map(role => `main [role=${role}]`)
  .join();

/** Without a graphics card, filling in the camera's picture takes a whole core. */
function skipCanvasPainting() {
  for (const method of ['drawImage', 'ellipse', 'fill', 'fillRect']) {
    CanvasRenderingContext2D.prototype[method] = () => {};
  }
}

export const test = base.extend({
  /** The camera works out where each house is either way. */
  paintCamera: [false, { option: true }],
  page: async ({ page, paintCamera }, run) => {
    if (!paintCamera) {
      await page.addInitScript(skipCanvasPainting);
    }
    const errors = [];
    page.on(
      'console',
      message => message.type() === 'error' && errors.push(message.text()),
    );
    page.on('pageerror', error => errors.push(error.message));
    await run(page);
    expect(errors).toEqual([]);
  },
});

/** The app takes no touches just after a button's tap, or while a sheet slides. */
export const untilTouchable = page =>
  expect
    .poll(() => page.getByTestId('touch-guard').count(), { intervals: [50] })
    .toBe(0);

export async function press(page, name, role = 'button') {
  await untilTouchable(page);
  await page.getByRole(role, { name, exact: true }).click();
}

export async function openSpotter(page) {
  await page.goto('/');
  await press(page, 'Allow camera & location');
  await expect(page.getByTestId(/^pill-/).first()).toBeVisible();
  await untilTouchable(page);
}

/** Call it first. The boat lies on glass, so every run sees the same pills. */
export function holdBoatStill(page, conditions = {}) {
  const helm = JSON.stringify({
    place: 'preview',
    waves: 0,
    compassAccuracyDeg: 5,
    ...conditions,
  });
  return page.addInitScript(saved => localStorage.setItem('helm', saved), helm);
}

/**
 * Waits until several frames bring no new words, and no control to a new place.
 * Sensor noise goes back and forth, so it soon brings nothing new.
 */
export const untilStill = page =>
  page.evaluate(async selector => {
    const texts = new Set();
    const layouts = [];
    for (let stillFrames = 0; stillFrames < 10; stillFrames++) {
      await new Promise(requestAnimationFrame);
      const text = document.querySelector('main').textContent;
      const layout = [...document.querySelectorAll(selector)].flatMap(
        control => {
          const { x, y } = control.getBoundingClientRect();
          return [x, y];
        },
      );
      const isAlike = old =>
        layout.every((at, index) => Math.abs(at - old[index]) <= 1);
      if (!texts.has(text) || !layouts.some(isAlike)) {
        texts.add(text);
        layouts.push(layout);
        stillFrames = 0;
      }
    }
  }, CONTROLS);

export async function atHelm(page, steer) {
  await press(page, 'Helm');
  await steer(page.getByRole('complementary'));
  await press(page, 'Helm');
}

export async function openMap(page) {
  await press(page, 'Map', 'tab');
  await page.waitForFunction(() => window.sketchedMap?.getLayer('pins'));
}

/** The pins and clusters that the map has drawn, once it is at rest. */
export async function drawnOnMap(page) {
  await page.waitForFunction(
    () => window.sketchedMap.loaded() && !window.sketchedMap.isMoving(),
  );
  return page.evaluate(() =>
    window.sketchedMap
      .queryRenderedFeatures({ layers: ['pins', 'discs'] })
      .map(({ properties, geometry, layer }) => ({
        ...properties,
        ...window.sketchedMap.project(geometry.coordinates),
        painted: layer.paint['circle-color'].toString(),
      })),
  );
}

export async function rentalsOnMap(page) {
  const once = new Map(
    (await drawnOnMap(page)).map(pin => [
      pin.id ?? pin.cluster_id,
      pin.point_count ?? 1,
    ]),
  );
  return [...once.values()].reduce((sum, count) => sum + count, 0);
}

/** Pills never hold still, so this does not wait for one to. */
export async function pressMoving(target) {
  await untilTouchable(target.page());
  await target.click({ force: true });
}

export async function drag(page, [fromX, fromY], [toX, toY]) {
  await untilTouchable(page);
  await page.mouse.move(fromX, fromY);
  await page.mouse.down();
  await page.mouse.move(toX, toY, { steps: 12 });
  await page.mouse.up();
}
