import { webLinkHost } from '../webLink';
import { distanceText, headingText } from '../wording';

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
