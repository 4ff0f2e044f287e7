import { expect } from '@playwright/test';
import { atHelm, openSpotter, drag, holdBoatStill, press, test } from './app';

/** From here on, time moves only when the test says, so a slow machine changes nothing. */
async function openSpotterAndStopTime(page) {
  await page.clock.install();
  await openSpotter(page);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 20_000);
}

/** Each stem's foot, against the house that the camera drew. */
const measureLandings = page =>
  page.getByTestId(/^spot-/).evaluateAll(feet =>
    feet.flatMap(foot => {
      const { x, y, width, height } = foot.getBoundingClientRect();
      const house =
        window.drawnRentals()[foot.dataset.testid.replace('spot-', '')];
      return house
        ? {
            across: x + width / 2 - house.x,
            down: y + height / 2 - house.y,
            houseWidth: house.width,
          }
        : [];
    }),
  );

async function watchStems(page, seconds) {
  await page.clock.runFor(3000);
  const landings = [];
  for (let sample = 0; sample < seconds * 10; sample++) {
    await page.clock.runFor(100);
    landings.push(...(await measureLandings(page)));
  }

  expect(landings.length).toBeGreaterThan(seconds * 10);
  const onHouse = landings.filter(
    ({ across, down, houseWidth }) =>
      Math.abs(across) < houseWidth / 2 && Math.abs(down) < 10,
  );
  return onHouse.length / landings.length;
}

test('stems land on the camera’s houses while the boat moves', async ({
  page,
}) => {
  await openSpotterAndStopTime(page);
  await atHelm(page, helm => helm.getByLabel('Speed').fill('8'));
  expect(await watchStems(page, 5)).toBeGreaterThan(0.95);
});

test('with a biased compass, dragging in Align puts the stems back on their houses', async ({
  page,
}) => {
  await openSpotterAndStopTime(page);
  await atHelm(page, helm => helm.getByLabel('Bias').fill('8'));
  await press(page, 'Align');
  expect(await watchStems(page, 1)).toBeLessThan(0.1);
  await drag(page, [150, 520], [233, 520]);
  await press(page, 'Done');
  expect(await watchStems(page, 1)).toBeGreaterThan(0.8);
});

test('a pill that slides out from under the pointer still opens', async ({
  page,
}) => {
  await holdBoatStill(page);
  await openSpotter(page);
  const { x, y, label } = await page
    .getByRole('button', { name: /bedroom/ })
    .evaluateAll(targets =>
      targets
        .map(target => ({
          ...target.getBoundingClientRect().toJSON(),
          label: target.ariaLabel,
        }))
        .find(({ left }) => left > 130),
    );
  await page.mouse.move(x + 60, y + 22);
  await page.mouse.down();
  for (let turn = 0; turn < 4; turn++) {
    await page.keyboard.press('ArrowRight');
  }
  await page.waitForTimeout(700);
  await page.mouse.up();
  await expect(
    page.getByRole('heading', { name: label.split(',')[0] }),
  ).toBeVisible();
});
