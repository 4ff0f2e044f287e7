/** Taps by position, which land on whatever has come under the pointer. */
import { expect } from '@playwright/test';
import {
  drag,
  holdBoatStill,
  openSpotter,
  press,
  test,
  untilTouchable,
} from './app';

const button = (scope, name) => scope.getByRole('button', { name }).first();
const sheets = page => page.getByTestId(/^(filters|rental-list|details)$/);

async function middleOf(target) {
  await untilTouchable(target.page());
  const { x, y, width, height } = await target.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** The page's clock is stopped meanwhile, so the gap is exact on any machine. */
async function tapTwice(target, gapMs, secondPoint) {
  const page = target.page();
  await untilTouchable(page);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 20_000);
  const point = await middleOf(target);
  await page.mouse.click(...point);
  await page.clock.runFor(gapMs);
  if (secondPoint) {
    await untilTouchable(page);
  }
  await page.mouse.click(...(secondPoint ?? point));
  await page.clock.resume();
  await untilTouchable(page);
}

test('sheets open and close once under double taps, and close when dragged down', async ({
  page,
}) => {
  await page.clock.install();
  await holdBoatStill(page);
  await openSpotter(page);
  await tapTwice(button(page.getByTestId(/^pill-/)), 400);
  await expect(sheets(page)).toHaveCount(1);
  await press(page, /^Close /);

  const chip = button(page, /^Filters/);
  await tapTwice(chip, 250);
  await tapTwice(button(page, /^Show \d/), 100);
  await expect(sheets(page)).toHaveCount(0);
  await expect(chip).toHaveAccessibleName('Filters');

  await press(page, 'Filters');
  await tapTwice(button(page, 'Close Filters'), 500, await middleOf(chip));
  await expect(button(page, 'Reset')).toBeInViewport();

  // The second drag ends with the sheet wholly off the screen.
  for (const toY of [830, 1000]) {
    const [x, y] = await middleOf(
      page.getByRole('heading', { name: 'Filters' }),
    );
    await drag(page, [x, y], [x, toY]);
    await expect(sheets(page)).toHaveCount(0);
    await press(page, 'Filters');
  }
});
