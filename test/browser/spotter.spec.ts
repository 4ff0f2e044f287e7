import { expect } from '@playwright/test';
import { catalogWith, rental, shorelineOf } from '../support/fixtures';
import {
  atHelm,
  drag,
  holdBoatStill,
  openSpotter,
  press,
  test,
  untilStill,
} from './app';

/** The boat lies 18 m off a straight north shore, and 300 m from the south one. */
const COVE = {
  ...catalogWith([
    rental('near', 0, 36, { bedrooms: 2 }),
    ...[40, 45, 50, 55, 60].map(deg =>
      rental(`behind${deg}`, deg, 400, { lakefront: false }),
    ),
    rental('unit1', 180, 330, { agencyId: 'south' }),
    rental('unit2', 180, 330),
  ]),
  shoreline: shorelineOf(
    '-600,-300 600,-300 600,18 -200,18 -200,-100 -300,18 -600,18',
  ),
};

async function openCove(page, conditions?) {
  await page.route('**/catalog.json*', route =>
    route.fulfill({
      contentType: 'text/javascript',
      body: `export default ${JSON.stringify(JSON.stringify(COVE))}`,
    }),
  );
  await holdBoatStill(page, conditions);
  await page.goto('/');
  await press(page, 'Allow camera & location');
}

const heading = async page =>
  parseInt(await page.getByText(/^\d+° [A-Z]+$/).textContent(), 10);

/** Drags the picture, as a person at the workbench does. */
async function turnBy(page, deg) {
  const strokes = Math.ceil(Math.abs(deg) / 40);
  const pixels = deg / 0.12 / strokes;
  for (let stroke = 0; stroke < strokes; stroke++) {
    await drag(page, [195 + pixels / 2, 500], [195 - pixels / 2, 500]);
  }
  await untilStill(page);
}

const turnTo = async (page, deg) =>
  turnBy(page, ((deg - (await heading(page)) + 540) % 360) - 180);

const houseInTheMiddle = page =>
  page.evaluate(() =>
    window.housesDrawn().find(({ left, right }) => left < 195 && right > 195),
  );

test('the card is right about a rental’s edge, a private home with rentals behind it, and a filtered rental', async ({
  page,
}) => {
  const card = page.getByTestId('center-card');
  await openCove(page);
  await turnTo(page, 11);
  const edge = await houseInTheMiddle(page);
  expect([edge.rentalId, edge.right < 225]).toEqual(['near', true]);
  await expect(card).toContainText(/^This houseHouse near/);

  await turnTo(page, 42);
  await expect(async () => {
    await turnBy(page, 2);
    expect((await houseInTheMiddle(page)).depthM).toBeLessThan(100);
  }).toPass({ intervals: [0] });
  expect((await houseInTheMiddle(page)).rentalId).toBeUndefined();
  await expect(card).toContainText('No listed rental here');
  await expect(page.getByTestId(/^pill-behind/).first()).toContainText(
    'Behind shore',
  );
  await expect(page.getByTestId(/^spot-|answer-ring/)).toHaveCount(0);

  await turnTo(page, 0);
  await press(page, 'Filters');
  await press(page, 'North Stays', 'checkbox');
  await press(page, 'Show 1 property');
  await expect(card).toContainText('Your filters hide it');
  await press(page, 'Reset');
  await expect(card).toContainText('House near');
});

test('on a "+N" pill, the end of the agency’s name opens the rental, even as it slides out of view', async ({
  page,
}) => {
  await openCove(page);
  await turnTo(page, 166);
  const name = await page
    .getByTestId('pill-unit1')
    .getByText('South Homes')
    .boundingBox();
  await page.mouse.move(name.x + name.width - 3, name.y + 8);
  await page.mouse.down();
  for (let turn = 0; turn < 4; turn++) {
    await page.keyboard.press('ArrowLeft');
  }
  await expect(page.getByTestId('spot-unit1')).toHaveCount(0);
  await page.mouse.up();
  await expect(
    page.getByRole('heading', { name: 'House unit1' }),
  ).toBeVisible();
});

test('with a biased compass, dragging the mark onto its point of land restores the heading', async ({
  page,
}) => {
  await openCove(page);
  // The point's tip lies 200 m west and 100 m south.
  await turnTo(page, 243.4);
  await atHelm(page, helm => helm.getByLabel('Bias').fill('8'));
  await expect.poll(() => heading(page)).toBeGreaterThan(249);
  await press(page, 'Align');
  await untilStill(page);
  await drag(page, [195, 500], [197, 520]);
  await untilStill(page);
  await expect(page.getByText('0.0°', { exact: true })).toBeVisible();

  const mark = await page.getByTestId('landmark').boundingBox();
  await drag(page, [mark.x + mark.width / 2, 500], [195, 500]);
  await expect
    .poll(async () => Math.abs((await heading(page)) - 243.4))
    .toBeLessThan(1);
});

test('the workbench turns over the gradient, and gives a coarse position when asked', async ({
  page,
}) => {
  await openCove(page, { cameraBroken: true, approximate: true });
  await expect(page.getByText('Weak GPS')).toBeVisible();
  await turnTo(page, 200);
  expect(Math.abs((await heading(page)) - 200)).toBeLessThan(2);
});

/** For each stem, whether it ends on its own house as drawn, and whether any pill covers that house. */
const inspectStems = page =>
  page.getByTestId(/^spot-/).evaluateAll(feet => {
    const houses = window.housesDrawn();
    const pills = [...document.querySelectorAll('[data-testid^=pill-]')].map(
      pill => pill.getBoundingClientRect(),
    );
    return feet.map(foot => {
      const dot = foot.getBoundingClientRect();
      const x = dot.x + dot.width / 2;
      const house = houses.find(
        ({ rentalId }) => `spot-${rentalId}` === foot.dataset.testid,
      );
      const eaves = (house.top + house.bottom) / 2;
      return {
        lands:
          x > house.left &&
          x < house.right &&
          dot.bottom > house.top &&
          dot.top < house.bottom + 4,
        covered: pills.some(
          pill =>
            pill.left < house.right &&
            pill.right > house.left &&
            pill.bottom > eaves,
        ),
      };
    });
  });

test('while the boat moves and the phone tilts, stems land on the houses drawn, and pills stay off them', async ({
  page,
}) => {
  await page.clock.install();
  await openSpotter(page);
  await atHelm(page, helm => helm.getByLabel('Speed').fill('8'));
  // From here on, time moves only when the test says, so a slow machine changes nothing.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 20_000);
  await page.clock.runFor(2500);

  const stems = [];
  for (let sample = 0; sample < 36; sample++) {
    if (sample % 12 === 0) {
      await page.keyboard.press('ArrowDown');
    }
    await page.clock.runFor(100);
    stems.push(...(await inspectStems(page)));
  }
  expect(stems.length).toBeGreaterThan(20);
  expect(
    stems.filter(({ lands }) => lands).length / stems.length,
  ).toBeGreaterThan(0.95);
  expect(stems.filter(({ covered }) => covered)).toEqual([]);
});
