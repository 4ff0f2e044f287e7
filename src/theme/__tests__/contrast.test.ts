import { palette, typeScale } from '..';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}
const contrast = (light, dark) =>
  luminance(palette[light]) / luminance(palette[dark]);

test.each(['text', 'textSoft', 'textFaint', 'action', 'caution', 'fault'])(
  '%s reaches 7:1 on a pill and 4.5:1 on the lightest surface',
  ink => {
    expect(contrast(ink, 'page')).toBeGreaterThanOrEqual(7);
    expect(contrast(ink, 'raised')).toBeGreaterThanOrEqual(4.5);
  },
);

test('a hidden rental’s pill reaches 4.5:1 over a white sky', () => {
  const [red, green, blue, alpha] = palette.veil.match(/[\d.]+/g).map(Number);
  const ground = [red, green, blue]
    .map(value => Math.round(value * alpha + 255 * (1 - alpha)).toString(16))
    .join('');
  expect(
    luminance(palette.textSoft) / luminance(ground),
  ).toBeGreaterThanOrEqual(4.5);
});

test('no text is under 12 points', () => {
  expect(
    Math.min(...Object.values(typeScale).map(({ fontSize }) => fontSize)),
  ).toBe(12);
});
