/** Drives the whole app through a fake phone, on the test runner's clock. */
import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import App from '../../src/App';
import { fakePhone } from '../fakes/phone';
import { BOAT, fixAt } from './fixtures';

export const SETTINGS_KEY = 'persist:settings';
const HEIGHTS = { 'spotter-header': 52, 'spotter-footer': 150 };
const STEP_MS = 100;
const FRAME_MS = 16;
const SKIPPING_FRAME_MS = 500;

let frameMs = FRAME_MS;

beforeEach(() => {
  jest.useFakeTimers();
  // The preset's frames come every millisecond, which makes a long trip slow to run.
  globalThis.requestAnimationFrame = draw =>
    setTimeout(() => draw(performance.now()), frameMs);
});

/**
 * In small steps, so that React renders between refreshes as it does on a phone.
 * Longer steps skip through a long wait, with two animation frames a second.
 */
export async function wait(ms, stepMs = STEP_MS) {
  for (let left = ms; left > 0; left -= stepMs) {
    const skipping = stepMs > STEP_MS && left > stepMs + SKIPPING_FRAME_MS;
    frameMs = skipping ? SKIPPING_FRAME_MS : FRAME_MS;
    await act(async () => jest.advanceTimersByTime(Math.min(left, stepMs)));
  }
}

const measured = new WeakSet();

/** There is no layout engine here, so each new view that asks is told a size. */
async function settle() {
  for (let round = 0; round < 4; round++) {
    const views = screen.container.queryAll(
      view =>
        (view.props.onLayout ?? view.props.onContentSizeChange) &&
        !measured.has(view),
    );
    await act(async () => {
      for (const view of views) {
        measured.add(view);
        const layout = {
          x: 0,
          y: 0,
          width: 390,
          height: HEIGHTS[view.props.testID] ?? 700,
        };
        view.props.onLayout?.({ nativeEvent: { layout } });
        view.props.onContentSizeChange?.(390, 300);
      }
    });
    await wait(200);
  }
}

export function phoneWith(
  catalog,
  { permissions = {}, filters = {}, prefs = {} } = {},
) {
  const phone = fakePhone(JSON.stringify(catalog));
  phone.permissions.current = { ...phone.permissions.replies, ...permissions };
  phone.storage.items.set(
    SETTINGS_KEY,
    JSON.stringify({ filters, prefs: { onboardingDone: true, ...prefs } }),
  );
  return phone;
}

export async function launch(phone) {
  await render(<App devices={phone.devices} />);
  await settle();
  return phone;
}

export async function relaunch(phone) {
  await screen.unmount();
  return launch(phone);
}

export async function happen(event) {
  await act(async () => event());
  await settle();
}

export async function tap(name, role = 'button', scope = screen) {
  await fireEvent.press(scope.getByRole(role, { name }));
  await settle();
}

export const openTab = name => tap(new RegExp(`^${name}, tab`));

export async function tapPin(id) {
  await fireEvent.press(screen.getByTestId(`pin-${id}`));
  await settle();
}

export const pillTargets = id =>
  within(screen.getByTestId(`pill-${id}`)).getAllByRole('button');

export async function tapPill(target) {
  await fireEvent(target, 'responderGrant');
  await fireEvent(target, 'responderRelease');
  await settle();
}

export async function slide(label, actionName, times) {
  for (let step = 0; step < times; step++) {
    await fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }
  await settle();
}

export const face = (phone, headingDeg, facts = {}) =>
  happen(() => phone.compass.emit({ headingDeg, ...facts }));

export const locate = (phone, place = BOAT, facts = {}) =>
  happen(() =>
    phone.location.emit(fixAt(place, phone.clock.wallTime(), facts)),
  );

/** A returning user, at anchor and facing north. */
export async function launchAfloat(catalog, options) {
  const phone = await launch(phoneWith(catalog, options));
  await locate(phone);
  await face(phone, 0);
  return phone;
}

/** The ids of the rentals drawn as a "pill" or a "pin", also under a sheet. */
export const drawn = kind =>
  screen
    .queryAllByTestId(new RegExp(`^${kind}-`), { includeHiddenElements: true })
    .map(view => view.props.testID.slice(kind.length + 1));

/** The mounted sheets, from the bottom up. */
export const openSheets = () =>
  screen
    .queryAllByTestId(/^(filters|rental-list|details)$/)
    .map(view => view.props.testID);
