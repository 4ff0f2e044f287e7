import { expect } from '@playwright/test';
import catalog from '../../assets/catalog/catalog.json';
import { PET_POLICY_TEXT } from '../../src/services/wording';
import {
  atHelm,
  openSpotter,
  drag,
  drawnOnMap,
  holdBoatStill,
  openMap,
  press,
  pressMoving,
  rentalsOnMap,
  test,
  untilStill,
  untilTouchable,
} from './app';

const { agencies, properties, dataVersion } = catalog;
const rowOf = id =>
  properties.find(property => property.id === id.replace('pill-', ''));
const pillIds = page =>
  page
    .getByTestId(/^pill-/)
    .evaluateAll(pills => pills.map(pill => pill.dataset.testid));

async function openNearestPill(page) {
  await holdBoatStill(page);
  await openSpotter(page);
  await press(page, 'Preview', 'switch');
  await untilStill(page);
  const [id] = await pillIds(page);
  await pressMoving(page.getByTestId(id).getByRole('button').first());
  return rowOf(id);
}

test('1. First launch offline', async ({ page }) => {
  await page.goto('/');
  await atHelm(page, helm => helm.getByLabel('Offline').check());
  await press(page, 'Skip');
  await press(page, 'Map', 'tab');
  await expect(
    page.getByText('Offline – map imagery unavailable'),
  ).toBeVisible();
  await openMap(page);
  await expect(page.getByTestId('base-grey')).toBeVisible();
  await expect.poll(() => rentalsOnMap(page)).toBe(dataVersion.propertyCount);
  await press(page, 'Filters');
  await press(
    page,
    `Show ${dataVersion.propertyCount.toLocaleString('en-US')} properties`,
  );
});

test('2. Pin colors', async ({ page }) => {
  await openSpotter(page);
  await openMap(page);
  await expect.poll(() => rentalsOnMap(page)).toBe(dataVersion.propertyCount);
  const pins = (await drawnOnMap(page)).filter(({ sharing }) => sharing === 1);

  const rgb = color => color.match(/\d+/g).slice(0, 3).join();
  for (const agency of agencies) {
    const swatch = await page
      .getByTestId('legend')
      .getByTestId(`dot-${agency.id}`)
      .evaluate(dot => getComputedStyle(dot).backgroundColor);
    const colors = pins
      .filter(({ id }) => rowOf(id).agencyId === agency.id)
      .map(({ painted }) => rgb(painted));
    expect(new Set(colors)).toEqual(new Set([rgb(swatch)]));
  }
  await page.mouse.click(pins[0].x, pins[0].y);
  await expect(
    page.getByRole('heading', { name: rowOf(pins[0].id).title }),
  ).toBeVisible();
});

test('3. Preview lights up the shoreline', async ({ page }) => {
  await holdBoatStill(page);
  await openSpotter(page);
  await atHelm(page, helm => helm.getByLabel('Place').selectOption('farAway'));
  await press(page, 'Use Preview');
  const views = [];
  for (let sixth = 0; sixth < 6; sixth++) {
    await drag(page, [320, 560], [70, 560]);
    await drag(page, [320, 560], [70, 560]);
    await untilStill(page);
    views.push(await pillIds(page));
    for (const text of await page.getByTestId(/^pill-/).allTextContents()) {
      expect(text).toMatch(/^(Studio|\d+ BR) [\d.]+ (ft|mi)/);
    }
  }
  expect(views.filter(ids => ids.length > 0).length).toBeGreaterThan(3);
  expect(new Set(views.flat()).size).toBe(views.flat().length);
});

test('4. Marker detail, and 5. Listing link', async ({ page, context }) => {
  const { title, agencyId, bedrooms, baths, sleeps, petPolicy, listingUrl } =
    await openNearestPill(page);
  await expect(page.getByRole('heading', { name: title })).toBeInViewport();
  const sheet = page.getByTestId('details');
  await expect(sheet).toContainText(
    agencies.find(({ id }) => id === agencyId).name,
  );
  await expect(sheet).toContainText(
    `${bedrooms || 'Studio'}Bedrooms${baths}Baths${sleeps}Sleeps`,
  );
  await expect(sheet).toContainText(PET_POLICY_TEXT[petPolicy]);

  await context.route(listingUrl, route =>
    route.fulfill({ body: 'The listing' }),
  );
  const [opened] = await Promise.all([
    context.waitForEvent('page'),
    press(page, 'View on agency site'),
  ]);
  await expect(opened).toHaveURL(listingUrl);
  await opened.close();

  await untilTouchable(page);
  await page.mouse.click(195, 200);
  await expect(sheet).toBeHidden();
});

test('6. Lakefront filter on both tabs, and 7. Filters persist', async ({
  page,
}) => {
  const matches = ({ lakefront, bedrooms }) =>
    lakefront && bedrooms >= 4 && bedrooms <= 6;
  const count = properties.filter(matches).length;
  await openSpotter(page);
  await openMap(page);
  await press(page, 'Filters');
  await press(page, 'Lakefront only', 'switch');
  const [low, high] = await Promise.all(
    ['Fewest bedrooms', 'Most bedrooms'].map(name =>
      page.getByLabel(name).boundingBox(),
    ),
  );
  const most = Math.max(...properties.map(({ bedrooms }) => bedrooms));
  const at = bedrooms => [
    low.x + 22 + ((high.x - low.x) * (bedrooms - 1)) / (most - 1),
    low.y + 22,
  ];
  await drag(page, at(1), at(4));
  await drag(page, at(most), at(6));
  await press(page, `Show ${count} properties`);
  await expect.poll(() => rentalsOnMap(page)).toBe(count);

  await page.reload();
  await expect(page.getByTestId(/^pill-/).first()).toBeVisible();
  expect((await pillIds(page)).map(rowOf).every(matches)).toBe(true);
  await openMap(page);
  await expect.poll(() => rentalsOnMap(page)).toBe(count);
});

test('8. No agencies selected', async ({ page }) => {
  await openSpotter(page);
  await openMap(page);
  await press(page, 'Filters');
  for (const { name } of agencies) {
    await press(page, name, 'checkbox');
  }
  await expect(page.getByTestId('filters')).toContainText(
    'No agencies selected',
  );
  await expect.poll(() => rentalsOnMap(page)).toBe(0);
});

test('9. Camera denied', async ({ page }) => {
  await page.goto('/');
  await atHelm(page, helm =>
    helm.getByRole('combobox', { name: 'Camera' }).selectOption('denied'),
  );
  await press(page, 'Allow camera & location');
  await expect(
    page.getByRole('button', { name: 'Open Settings' }),
  ).toBeVisible();
  await press(page, 'Use Preview');
  await expect(page.getByTestId(/^pill-/).first()).toBeVisible();
  await expect(page.getByTestId('gradient-horizon')).toBeVisible();
});

test.describe('over the painted shore', () => {
  test.use({ paintCamera: true });

  test('10. Poor compass', async ({ page }) => {
    await openSpotter(page);
    await atHelm(page, helm => helm.getByLabel('Accuracy').fill('40'));
    await expect(page.getByText('Calibrate compass')).toBeVisible();
    await expect(page.getByTestId('markers')).toHaveCSS('opacity', '0.5');
  });
});

test('11. Satellite view', async ({ page }) => {
  await openSpotter(page);
  await openMap(page);
  await press(page, 'Satellite', 'radio');
  await expect(page.getByTestId('base-satellite')).toBeVisible();
  await page.reload();
  await openMap(page);
  await expect(page.getByTestId('base-satellite')).toBeVisible();
});

test('12. No data leaves the device', async ({ page, context, baseURL }) => {
  const requests = [];
  context.on('request', request => requests.push(request.url()));
  await page.clock.install();
  await openSpotter(page);
  await page.waitForLoadState('networkidle');
  const atLaunch = requests.length;

  const started = await page.evaluate(() => Date.now());
  for (let stretch = 1; stretch <= 100; stretch++) {
    await page.clock.fastForward(2900);
    await page.clock.runFor(100);
    if (stretch === 50) {
      await press(page, 'Preview', 'switch');
    }
  }
  expect(
    (await page.evaluate(() => Date.now())) - started,
  ).toBeGreaterThanOrEqual(300_000);
  expect(requests.slice(atLaunch)).toEqual([]);

  await openMap(page);
  expect(requests.filter(url => new URL(url).origin !== baseURL)).toEqual([]);
});
