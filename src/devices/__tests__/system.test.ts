import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';
import { watchConnectivity } from '../connectivity';
import { files } from '../files';
import { foreground } from '../system';

jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  MainBundlePath: 'Lakeside.app',
  readFile: async path => `file ${path}`,
  readFileAssets: async path => `asset ${path}`,
}));

test('connectivity never probes the internet, and only a lost connection is offline', () => {
  const online = watchConnectivity();
  const { configure, addEventListener } = NetInfo;
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(
    addEventListener.mock.invocationCallOrder[0],
  );

  const readings = [null, true, false].map(isConnected => {
    addEventListener.mock.lastCall[0]({
      isConnected,
      isInternetReachable: false,
    });
    return online.get();
  });
  expect(readings).toEqual([true, true, false]);
});

test.each([
  ['android', 'asset catalog.json'],
  ['ios', 'file Lakeside.app/catalog.json'],
])('on %s the catalog is read as the %s', async (os, source) => {
  Platform.OS = os;
  expect(await files.readBundled('catalog.json')).toBe(source);
});

test.each([
  ['inactive', true],
  ['background', false],
])('an app that is %s is in the foreground: %s', (state, expected) => {
  AppState.currentState = state;
  expect(foreground.get()).toBe(expected);
});
