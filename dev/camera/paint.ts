/** Paints one frame: sky, far ridges, the shore, and its reflection in the water. */
import { seededRandom } from '../../scripts/lib/random';
import { RADIANS, signedDeg } from '../../src/services/geometry';
import type { Projection } from './pinhole';
import { spriteFor } from './sprites';

type Pen = CanvasRenderingContext2D;

const FAR = 4000;
/** The shore is painted apart, on a strip that reaches this far above and below the horizon. */
const STRIP = { above: 240, below: 40 };

const random = seededRandom(3);
const CLOUDS = Array.from({ length: 44 }, () => ({
  bearingDeg: random.between(0, 360),
  rise: random.between(0.16, 0.8),
  puffs: Array.from(
    { length: 9 },
    () =>
      [
        random.normal(0.045),
        random.normal(0.006),
        random.between(0.03, 0.07),
      ] as const,
  ),
}));
const RIPPLES = Array.from({ length: 1800 }, () => ({
  bearingDeg: random.between(0, 360),
  dip: 0.035 + random.between(0, 1) ** 2,
  phase: random.between(0, 7),
}));

function gradient(pen: Pen, toY: number, near: string, far: string) {
  const shades = pen.createLinearGradient(0, 0, 0, toY);
  shades.addColorStop(0, near);
  shades.addColorStop(1, far);
  return shades;
}

function oval(
  pen: Pen,
  x: number,
  y: number,
  halfWidth: number,
  halfHeight: number,
) {
  pen.beginPath();
  pen.ellipse(x, y, halfWidth, halfHeight, 0, 0, 7);
  pen.fill();
}

function xOfBearing(
  { focal, headingDeg }: Projection,
  bearingDeg: number,
): number | null {
  const off = signedDeg(bearingDeg - headingDeg);
  return Math.abs(off) < 40 ? focal * Math.tan(off * RADIANS) : null;
}

function paintSky(pen: Pen, view: Projection) {
  const { focal } = view;
  pen.fillStyle = gradient(pen, -focal * 0.75, '#dcedf5', '#4f9bdc');
  pen.fillRect(-FAR, -FAR, 2 * FAR, FAR + 1);
  pen.fillStyle = '#ffffff38';
  for (const { bearingDeg, rise, puffs } of CLOUDS) {
    const x = xOfBearing(view, bearingDeg);
    if (x !== null) {
      puffs.forEach(([dx, dy, size]) =>
        oval(
          pen,
          x + dx * focal,
          (dy - rise) * focal,
          size * focal,
          size * focal * 0.26,
        ),
      );
    }
  }
}

function paintShore(pen: Pen, { seen, focal, width, headingDeg }: Projection) {
  pen.fillStyle = '#8fb0bd';
  pen.beginPath();
  pen.moveTo(-width, 1);
  for (let x = -width; x <= width; x += 10) {
    const angle = headingDeg * RADIANS + Math.atan(x / focal);
    pen.lineTo(
      x,
      -focal *
        (0.06 + 0.022 * Math.sin(5 * angle) + 0.008 * Math.sin(13 * angle)),
    );
  }
  pen.lineTo(width, 1);
  pen.fill();

  for (const { prop, depthM, scale, x, waterY } of seen) {
    const across = prop.widthM * scale;
    const rise = prop.groundM * scale;
    if (prop.kind === 'grove') {
      pen.fillStyle = '#416a48';
      pen.fillRect(
        x - across * 0.45,
        waterY - rise - 1,
        across * 0.9,
        rise + 1,
      );
    } else if (prop.kind !== 'dock') {
      pen.fillStyle = prop.look < 0.5 ? '#6f9a4c' : '#679247';
      pen.beginPath();
      pen.ellipse(x, waterY, across * 1.3, rise * 1.08, 0, Math.PI, 0);
      pen.fill();
    }
    if (prop.kind === 'lawn') {
      pen.fillStyle = '#a89c80';
      pen.fillRect(
        x - across * 1.3,
        waterY - 0.3 * scale,
        across * 2.6,
        0.35 * scale,
      );
    }
    const sprite = spriteFor(prop, depthM);
    if (sprite) {
      const tall = (across * sprite.height) / sprite.width;
      pen.drawImage(sprite, x - across / 2, waterY - rise - tall, across, tall);
    }
  }
}

function paintRipples(pen: Pen, view: Projection, seconds: number) {
  for (const { bearingDeg, dip, phase } of RIPPLES) {
    const x = xOfBearing(view, bearingDeg + seconds * dip * 9);
    const swell = Math.sin(seconds * 1.5 + phase);
    if (x !== null) {
      pen.fillStyle = swell > 0 ? '#e4f3fa' : '#0d3550';
      pen.globalAlpha = Math.abs(swell) * 0.2;
      oval(
        pen,
        x,
        dip * view.focal * (1 + swell / 50),
        6 + dip * 70,
        0.4 + dip * 2.6,
      );
    }
  }
  pen.globalAlpha = 1;
}

const strip = document.createElement('canvas');

export function paintView(
  pen: Pen,
  view: Projection,
  density: number,
  seconds: number,
) {
  const [width, height] = [
    Math.round(view.width * 1.3),
    STRIP.above + STRIP.below,
  ];
  strip.width = width * density;
  strip.height = height * density;
  const stripPen = strip.getContext('2d') as Pen;
  stripPen.scale(density, density);
  stripPen.translate(width / 2, STRIP.above);
  paintShore(stripPen, view);

  pen.setTransform(new DOMMatrix().scale(density).multiply(view.tilt));
  paintSky(pen, view);
  pen.fillStyle = gradient(pen, view.focal * 0.6, '#6fa6c0', '#1b5478');
  pen.fillRect(-FAR, 0, 2 * FAR, FAR);

  const waterline =
    view.seen.findLast(({ prop }) => prop.kind === 'lawn')?.waterY ?? 0;
  pen.save();
  pen.globalAlpha = 0.2;
  for (const sway of [-1, 1]) {
    pen.save();
    pen.transform(
      1,
      0,
      sway * (0.05 + 0.02 * Math.sin(seconds * 2 + sway)),
      -1,
      0,
      waterline * 1.8,
    );
    pen.drawImage(strip, -width / 2, -STRIP.above, width, height);
    pen.restore();
  }
  pen.restore();
  paintRipples(pen, view, seconds);
  pen.drawImage(strip, -width / 2, -STRIP.above, width, height);
}
