import { expect } from '@playwright/test';
import catalog from '../../assets/catalog/catalog.json';
import { PREVIEW_POINT } from '../../src/constants/lake';
import { metersBetween } from '../../src/services/geometry';
import { groupByCoordinate } from '../../src/services/groupByCoordinate';
import {
  drawnOnMap,
  holdBoatStill,
  openMap,
  press,
  rentalsOnMap,
  test,
} from './app';

const jumpTo = (page, { lat, lon }, zoom) =>
  page.evaluate(
    camera =>
      window.sketchedMap
        .jumpTo(camera)
        .once('idle')
        .then(() => {}),
    { center: [lon, lat], zoom },
  );

const pointOf = (page, { lat, lon }) =>
  page.evaluate(
    place => ({ ...window.sketchedMap.project(place) }),
    [lon, lat],
  );

/** Which of these layers are drawn at a point, topmost first. */
const layersAt = (page, { x, y }, among) =>
  page.evaluate(
    ([point, layers]) => {
      const drawn = window.sketchedMap.queryRenderedFeatures(point, { layers });
      return [...new Set(drawn.map(({ layer }) => layer.id))];
    },
    [[x, y], among],
  );

async function skipToMap(page) {
  await page.goto('/');
  await press(page, 'Skip');
  await openMap(page);
}

for (const [width, height] of [
  [390, 844],
  [320, 568],
]) {
  test(`at ${width} points the lake fills the Map's width, in colored pins`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await skipToMap(page);
    await expect.poll(() => rentalsOnMap(page)).toBe(catalog.properties.length);
    const pins = await drawnOnMap(page);
    const across = pins.map(({ x }) => x);
    expect(Math.max(...across) - Math.min(...across)).toBeGreaterThan(
      0.9 * width,
    );
    expect(new Set(pins.map(({ color }) => color))).toEqual(
      new Set(catalog.agencies.map(({ color }) => color)),
    );
  });
}

test('farther out pins cluster, above the puck, and a tap spreads them', async ({
  page,
}) => {
  await holdBoatStill(page);
  await page.goto('/');
  await press(page, 'Allow camera & location');
  await openMap(page);
  await jumpTo(page, PREVIEW_POINT, 9);
  const puck = await pointOf(page, PREVIEW_POINT);
  await expect
    .poll(() => layersAt(page, puck, ['discs', 'puck']))
    .toEqual(['discs', 'puck']);
  expect(await rentalsOnMap(page)).toBe(catalog.properties.length);

  await page.locator('.sketch-map').click({ position: puck });
  await expect
    .poll(async () => (await drawnOnMap(page)).filter(pin => pin.id).length)
    .toBeGreaterThan(100);
});

test('a tap on a count opens its list and rings it, though a pin is closer', async ({
  page,
}) => {
  const sites = groupByCoordinate(catalog.properties);
  const houses = sites.filter(site => site.length === 1).flat();
  const [closest] = sites
    .filter(units => units.length > 1)
    .flatMap(units =>
      houses.map(house => ({
        units,
        house,
        meters: metersBetween(units[0], house),
      })),
    )
    .sort((a, b) => a.meters - b.meters);
  await skipToMap(page);
  await jumpTo(page, closest.house, 14);
  const count = await pointOf(page, closest.units[0]);
  const pin = await pointOf(page, closest.house);
  const position = {
    x: 0.4 * count.x + 0.6 * pin.x,
    y: 0.4 * count.y + 0.6 * pin.y,
  };
  expect(await layersAt(page, position, ['discs', 'pins'])).toEqual([
    'discs',
    'pins',
  ]);

  await page.locator('.sketch-map').click({ position });
  await expect(
    page.getByRole('heading', { name: `${closest.units.length} rentals` }),
  ).toBeVisible();
  await expect.poll(() => layersAt(page, count, ['selection'])).toHaveLength(1);
});
