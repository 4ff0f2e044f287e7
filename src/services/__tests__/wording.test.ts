import { webLinkHost } from '../webLink';
import { distanceText, headingText, offsetText } from '../wording';

test.each([
  [0, '0 ft'],
  [128, '420 ft'],
  [160.9, '530 ft'],
  [161, '0.1 mi'],
  [966, '0.6 mi'],
  [5_000_000, '3,107 mi'],
])('%d m reads %s', (meters, text) => {
  expect(distanceText(meters)).toBe(text);
});

test.each([
  [128, 20, '420 ft'],
  [128, 65, '<0.2 mi'],
  [966, 65, '0.6 mi'],
  [966, 200, '~0.6 mi'],
  [966, 2000, '<2 mi'],
  [20_000, 2000, '~12 mi'],
])('%d m from a position good to %d m reads %s', (meters, accuracyM, text) => {
  expect(distanceText(meters, accuracyM)).toBe(text);
});

test('an offset that rounds to nothing has no sign', () => {
  expect([-0.04, -0.5, 2].map(offsetText)).toEqual(['0.0°', '−0.5°', '+2.0°']);
});

test.each([
  [359.6, '0° N'],
  [349, '349° N'],
  [12, '12° NNE'],
  [180, '180° S'],
])('a heading of %d reads %s', (deg, text) => {
  expect(headingText(deg)).toBe(text);
});

test.each([
  ['HTTPS://Agency.example/p/1?x=2#top', 'agency.example'],
  ['http://www.agency.example:8080', 'www.agency.example'],
  ['https://agency.example@other.example/', null],
  ['https://agency.example/two words', null],
  ['www.agency.example', null],
  ['file:///listing.html', null],
  ['https://', null],
  [undefined, null],
])('the link %s has the host %s', (url, host) => {
  expect(webLinkHost(url)).toBe(host);
});
