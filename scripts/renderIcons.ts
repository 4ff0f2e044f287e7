/** Draws every bitmap in the project: app icons, the launch mark and the map's digits. */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';
import { MAP_DIGIT } from '../src/constants/map';
import { palette } from '../src/theme';
import { inProject } from './lib/paths';

const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const FONT = {
  loadSystemFonts: false,
  fontFiles: [inProject('assets/fonts/Barlow-Bold.ttf')],
};

const render = (svg: string, pixels: number) =>
  new Resvg(svg, { font: FONT, fitTo: { mode: 'width', value: pixels } })
    .render()
    .asPng();

function save(path: string, png: Buffer): void {
  mkdirSync(dirname(inProject(path)), { recursive: true });
  writeFileSync(inProject(path), png);
}

const icon = readFileSync(inProject('assets/icon/icon.svg'), 'utf8');
const without = (layer: string) =>
  icon
    .replace(/viewBox=".*?"/, 'viewBox="0 0 108 108"')
    .replace(`id="${layer}"`, 'display="none"');

// The App Store refuses an icon that has an alpha channel.
save(
  'ios/Lakeside/Images.xcassets/AppIcon.appiconset/icon.png',
  PNG.sync.write(PNG.sync.read(render(icon, 1024)), { colorType: 2 }),
);
save(
  'ios/Lakeside/Images.xcassets/LaunchMark.imageset/mark.png',
  render(without('backdrop'), 648),
);

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  const name = `android/app/src/main/res/mipmap-${density}/ic_launcher`;
  save(`${name}.png`, render(icon, 48 * scale));
  save(`${name}_background.png`, render(without('mark'), 108 * scale));
  save(`${name}_foreground.png`, render(without('backdrop'), 108 * scale));
}

for (let digit = 0; digit <= 9; digit++) {
  const { width, height, density } = MAP_DIGIT;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">
    <text x="50%" y="85%" text-anchor="middle" font-family="Barlow" font-size="${height}" fill="${palette.text}">${digit}</text>
  </svg>`;
  save(`assets/map/digit${digit}.png`, render(svg, width * density));
}
