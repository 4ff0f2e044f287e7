import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import {
  CONTROLS,
  holdBoatStill,
  openMap,
  press,
  pressMoving,
  test,
  untilStill,
} from './app';

async function audit(page) {
  await expect(page.locator(CONTROLS).first()).toBeAttached();
  await untilStill(page);
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // The other mode opens a second page to gather frames, and the app has none.
    .setLegacyMode()
    .include('main')
    .analyze();
  const serious = violations.filter(
    ({ impact }) => impact === 'serious' || impact === 'critical',
  );
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);

  const tooSmall = await page
    .locator(CONTROLS)
    .evaluateAll(controls =>
      controls
        .filter(
          ({ offsetWidth, offsetHeight }) =>
            offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < 44,
        )
        .map(({ outerHTML }) => outerHTML),
    );
  expect(tooSmall).toEqual([]);
}

async function auditSheet(page, testId) {
  await expect(page.getByTestId(testId)).toBeInViewport();
  await audit(page);
  await page.keyboard.press('Escape');
  await expect(page.getByTestId(testId)).toBeHidden();
}

const overlaps = page =>
  page
    .locator('[data-testid^=pill-], [data-testid^=spotter-]')
    .evaluateAll(parts => {
      const boxes = parts.map(part => part.getBoundingClientRect());
      const meet = (a, b) =>
        a.left < b.right - 1 &&
        b.left < a.right - 1 &&
        a.top < b.bottom - 1 &&
        b.top < a.bottom - 1;
      return boxes.filter(a => boxes.some(b => a !== b && meet(a, b))).length;
    });

for (const [width, height] of [
  [320, 568],
  [430, 932],
]) {
  test(`at ${width}×${height}, every screen is accessible and no pill covers anything`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await holdBoatStill(page, { cameraBroken: true });
    await page.goto('/');
    await audit(page);
    await press(page, 'Skip');
    await audit(page);
    await press(page, 'Allow camera & location');
    await press(page, 'Preview', 'switch');
    await expect(page.getByTestId(/^pill-/).first()).toBeVisible();
    await audit(page);
    expect(await overlaps(page)).toBe(0);

    await pressMoving(
      page.getByRole('button', { name: /more rental/ }).first(),
    );
    await auditSheet(page, 'rental-list');
    await page.getByTestId('center-card').click();
    await auditSheet(page, 'details');
    await press(page, 'Filters');
    await auditSheet(page, 'filters');
    await press(page, 'Align');
    await audit(page);
    await openMap(page);
    await audit(page);
    await press(page, 'About', 'tab');
    await audit(page);
  });
}
