import { setImmediate as nextTask } from 'node:timers/promises';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fakePhone } from './fakes/phone';
import {
  happen,
  launch,
  launchAfloat,
  locate,
  openSheets,
  openTab,
  phoneWith,
  tap,
  tapPin,
  wait,
} from './support/app';
import { catalogWith, fixAt, placeAt, rental } from './support/fixtures';

const LAKE = catalogWith([
  rental('a', 0, 200),
  rental('unit1', 90, 100),
  rental('unit2', 90, 100),
]);

const control = (name, role = 'button') =>
  screen.getByRole(role, { name, includeHiddenElements: true });

/** A tap that the next step follows after `ms`, settled or not. */
async function tapThenWait(target, ms) {
  await fireEvent.press(target);
  await wait(ms);
}

async function openMap() {
  const phone = await launch(phoneWith(LAKE));
  await openTab('Map');
  return phone;
}

describe.each([100, 400])('the second of two taps %d ms apart', gapMs => {
  test('does not leave the Spotter after Skip', async () => {
    await launch(fakePhone(JSON.stringify(LAKE)));
    await tapThenWait(control('Skip'), gapMs);
    await openTab('Map');
    expect(control(/^Spotter, tab/)).toBeSelected();
  });

  test('opens no listing from a sheet that the first opened, and no second one', async () => {
    const { links } = await openMap();
    await tapThenWait(screen.getByTestId('pin-a'), gapMs);
    await tap('View on agency site');
    expect(links.opened).toEqual([]);

    await tapThenWait(control('View on agency site'), gapMs);
    await tap('View on agency site');
    expect(links.opened).toEqual(['https://north.example/a']);
  });
});

test('two taps that both land before the app has drawn again open one listing', async () => {
  const { links } = await openMap();
  await tapPin('a');
  const { onClick } = control('View on agency site').props;
  await happen(() => [onClick(), onClick()]);
  expect(links.opened).toHaveLength(1);
});

test('a sheet takes no touches as it slides out', async () => {
  await openMap();
  await tap('Filters');
  await tapThenWait(control('Show 3 properties'), 100);
  await tap('North Stays', 'checkbox');
  expect(control(/^Filters/)).toHaveAccessibleName('Filters');
});

test('a sheet that is slow to slide in takes no touches, but not for ever', async () => {
  await openMap();
  await tapThenWait(control('Filters'), 1000);
  await tapThenWait(control('Close Filters'), 3000);
  expect(openSheets()).toEqual(['filters']);
  await tapThenWait(control('Close Filters'), 500);
  expect(openSheets()).toEqual([]);
});

test.each([
  ['its button', () => fireEvent.press(control('Close Filters'))],
  ['the scrim', () => fireEvent.press(control('Dismiss'))],
  ['Back', phone => act(async () => phone.backButton.press())],
])(
  'a sheet closed by %s opens again half a second later',
  async (_way, close) => {
    const phone = await openMap();
    await tap('Filters');
    await close(phone);
    await wait(500, 50);
    expect(openSheets()).toEqual([]);
    await tap('Filters');
    expect(openSheets()).toEqual(['filters']);
  },
);

describe('with a unit open over its list', () => {
  async function openUnit() {
    const phone = await openMap();
    await locate(phone);
    await tapPin('unit1');
    await tap(/^House unit2/);
    expect(openSheets()).toEqual(['rental-list', 'details']);
    return phone;
  }

  test('two quick presses of Back close both, and leave Back to the system', async () => {
    const { backButton } = await openUnit();
    await act(async () => backButton.press());
    await happen(backButton.press);
    expect(openSheets()).toEqual([]);
    expect(backButton.isIntercepted()).toBe(false);
  });

  test('a fix that renders as the unit closes leaves no sheet behind', async () => {
    const phone = await openUnit();
    await act(async () => phone.backButton.press());
    // Outside `act`, a render's effects are still pending when the next frame comes.
    const acting = jest.replaceProperty(
      globalThis,
      'IS_REACT_ACT_ENVIRONMENT',
      false,
    );
    for (let frame = 0; frame < 70 && openSheets().length > 1; frame++) {
      phone.location.emit(
        fixAt(placeAt(90, frame % 5), phone.clock.wallTime()),
      );
      await nextTask();
      jest.advanceTimersByTime(16);
    }
    acting.restore();
    await happen(phone.backButton.press);
    expect(openSheets()).toEqual([]);
  });
});

describe('quick taps all count on', () => {
  test('checkboxes', async () => {
    await openMap();
    await tap('Filters');
    for (const name of ['North Stays', 'South Homes', 'North Stays']) {
      await tapThenWait(control(name, 'checkbox'), 100);
    }
    expect(control('North Stays', 'checkbox')).toBeChecked();
    expect(control('South Homes', 'checkbox')).not.toBeChecked();
  });

  test('tabs', async () => {
    await launch(phoneWith(LAKE));
    await tapThenWait(control(/^Map, tab/), 100);
    await tapThenWait(control(/^About, tab/), 100);
    expect(control(/^About, tab/)).toBeSelected();
  });

  test('Align’s nudge buttons', async () => {
    await launchAfloat(LAKE);
    await tap('Align');
    for (let taps = 0; taps < 4; taps++) {
      await tapThenWait(control('Move markers left'), 100);
    }
    expect(screen.getByText('+2.0°')).toBeOnTheScreen();
  });
});
