import { render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { DevicesContext } from '../src/hooks/common/useDevices';
import { GpsContext } from '../src/hooks/common/useGps';
import Sheets from '../src/screens/Sheets';
import { shareGps } from '../src/services/shareGps';
import { openStore } from '../src/store';
import { loadCatalog } from '../src/store/launchSlice';
import { rentalsChosen } from '../src/store/overlaySlice';
import {
  happen,
  launch,
  locate,
  openTab,
  phoneWith,
  tap,
  tapPin,
} from './support/app';
import { catalogWith, placeAt, rental } from './support/fixtures';

const LAKE = catalogWith([rental('unit1', 0, 966), rental('unit2', 0, 966)]);

const row = id =>
  screen.getByRole('button', { name: new RegExp(`^House ${id}`) });
const details = () => screen.getByTestId('details');

/** The sheets alone, opened as the Spotter opens them. */
async function openListFromSpotter(spotterView) {
  const phone = phoneWith(LAKE);
  const store = openStore(phone.devices);
  await store.dispatch(loadCatalog(phone.devices));
  await render(
    <GestureHandlerRootView>
      <DevicesContext value={phone.devices}>
        <Provider store={store}>
          <GpsContext value={shareGps(phone.devices)}>
            <Sheets />
          </GpsContext>
        </Provider>
      </DevicesContext>
    </GestureHandlerRootView>,
  );
  await happen(() =>
    store.dispatch(rentalsChosen({ ids: ['unit1', 'unit2'], spotterView })),
  );
  return phone;
}

test('in Preview, the Spotter’s sheets name the cove', async () => {
  await openListFromSpotter({ preview: true, hiddenIds: [] });
  expect(
    screen.getByText('Distances from McHenry cove (Preview)'),
  ).toBeOnTheScreen();
  expect(row('unit1')).toHaveTextContent(/0\.6 mi/);
  await tap(/^House unit1/);
  expect(details()).toHaveTextContent(/0\.6 mi from McHenry cove \(Preview\)/);
});

test('with Preview left on, the Map’s sheets give the real distance, or none', async () => {
  const phone = await launch(
    phoneWith(LAKE, { prefs: { previewEnabled: true } }),
  );
  await openTab('Map');
  await tapPin('unit1');
  expect(row('unit1')).not.toHaveTextContent(/ mi/);

  await locate(phone, placeAt(180, 232_400));
  expect(row('unit1')).toHaveTextContent(/145 mi/);
  await tap(/^House unit1/);
  expect(details()).toHaveTextContent(/145 mi away/);
  expect(screen.queryByText(/McHenry/)).toBeNull();
});

test('only a hidden rental’s row and details say that it is behind the shore', async () => {
  const phone = await openListFromSpotter({
    preview: false,
    hiddenIds: ['unit2'],
  });
  expect(row('unit1')).not.toHaveTextContent(/Behind the shore/);
  expect(row('unit2')).toHaveTextContent(/Behind the shore/);
  expect(row('unit2')).toHaveAccessibleName(/, behind the shore$/);

  await tap(/^House unit2/);
  expect(details()).toHaveTextContent(/Behind the shore/);
  await happen(phone.backButton.press);
  await tap(/^House unit1/);
  expect(details()).not.toHaveTextContent(/Behind the shore/);
});
