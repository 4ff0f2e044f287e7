/** The browser's entry point: the real app, on the tests' fakes, aboard a simulated boat. */
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import catalogText from '../assets/catalog/catalog.json?raw';
import App from '../src/App';
import { parseCatalog } from '../src/services/catalog/parseCatalog';
import type { Devices } from '../src/types/devices';
import { fakePhone } from '../test/fakes/phone';
import { buildScenery } from './camera/scenery';
import ShoreView from './camera/ShoreView';
import './fonts.css';
import { setConditions } from './helm/conditions';
import Helm from './helm/Helm';
import { sketchMap } from './map/sketchMap';
import { picturedPose, startSimulation } from './simulation';
import './workbench.css';

const catalog = parseCatalog(catalogText);
const phone = fakePhone(
  catalogText,
  <ShoreView scenery={buildScenery(catalog)} getPose={picturedPose} />,
);

const devices: Devices = {
  ...phone.devices,
  MapView: sketchMap(catalog.shoreline, phone.map),
  permissions: {
    ...phone.permissions,
    request: () =>
      phone.permissions
        .request()
        .finally(() => setConditions({ prompted: true })),
  },
  links: {
    async open(url) {
      window.open(url, '_blank', 'noopener');
    },
  },
  storage: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
  },
};

addEventListener(
  'keydown',
  ({ key }) => key === 'Escape' && phone.backButton.press(),
);
// As on a phone, where it is the default, this takes hidden tabs out of reach.
enableScreens();
startSimulation(phone);

createRoot(document.getElementById('root') as HTMLElement).render(
  <>
    <main className="phone">
      <App devices={devices} />
    </main>
    <Helm />
  </>,
);
