/** The drawings of each kind of prop, painted once at every depth of haze. */
import { seededRandom } from '../../scripts/lib/random';
import type { Prop } from './scenery';

type Pen = OffscreenCanvasRenderingContext2D;

/** A house's drawing is this high for its width. */
export const HOUSE_ASPECT = 0.68;
const LOOKS = 12;
const HAZES = [0, 0.1, 0.2, 0.3, 0.42, 0.55];
const random = seededRandom(11);

function fill(pen: Pen, color: string, path: string) {
  pen.fillStyle = color;
  pen.fill(new Path2D(path));
}

/** Stands on the origin, 100 wide and 170 high. */
function tree(pen: Pen) {
  fill(pen, '#4a3a2c', 'M-3 0h6v-70h-6z');
  if (random.chance(0.3)) {
    for (let tier = 0; tier < 7; tier++) {
      const [half, base] = [38 - tier * 4.8, -16 - tier * 19];
      fill(
        pen,
        '#1f4634',
        `M${-half} ${base}Q0 ${base + 8} ${half} ${base}L0 ${base - 38}z`,
      );
      fill(pen, '#33614040', `M${-half} ${base}H0v-38z`);
    }
    return;
  }
  const hue = random.between(82, 128);
  for (let leaf = 0; leaf < 150; leaf++) {
    const [angle, reach] = [
      random.between(0, 7),
      Math.sqrt(random.between(0, 1)),
    ];
    const [x, y] = [Math.cos(angle) * reach * 37, Math.sin(angle) * reach * 56];
    pen.fillStyle = `hsl(${hue} 38% ${28 - y / 6 - x / 7 + random.between(-3, 3)}%)`;
    pen.beginPath();
    pen.arc(x, y - 84, 13 - leaf / 18, 0, 7);
    pen.fill();
  }
}

function grove(pen: Pen) {
  for (const x of [-26, 10, 28, -8, -35, 35, -17, 18, 0]) {
    const scale = random.between(0.2, 0.28);
    pen.save();
    pen.transform(scale, 0, 0, scale, x, 5);
    tree(pen);
    pen.restore();
  }
}

function house(pen: Pen) {
  const wall = random.pick([
    '#a9744a',
    '#e8e2d2',
    '#7d95a3',
    '#8f4a3c',
    '#c9b28a',
    '#75583f',
  ]);
  const roof = random.pick(['#3b4148', '#2f4a3f', '#55392e']);
  const peak = random.between(52, 62);
  pen.scale(random.pick([1, -1]), 1);
  fill(pen, '#77726b', 'M30-52h7v20h-7zM-42-6h86v6h-86z');
  fill(pen, wall, `M-42-5v-29L-15-${peak} 12-34v5h32v24z`);
  fill(pen, '#0002', 'M12-30h32v25H12z');
  fill(
    pen,
    roof,
    `M3-44h38l8 16H12v-6zM-48-31-15-${peak + 4} 18-31h-5L-15-${peak - 1}-43-31z`,
  );
  const windows = `M-16-33h-15l15-${peak - 42}zM-14-33H1l-15-${peak - 42}z${[-35, -25, -15, -5, 18, 30].map(x => `M${x}-${x > 10 ? 24 : 29}h9v${x > 10 ? 9 : 16}h-9z`).join('')}`;
  fill(pen, '#35566b', windows);
  pen.strokeStyle = '#f4efe4';
  pen.stroke(new Path2D(windows));
  const posts = Array.from(
    { length: 16 },
    (_, i) => `M${i * 6 - 46}-16h.7v${i % 3 ? 6 : 16}h-.7z`,
  );
  fill(
    pen,
    '#e4d9c3',
    `M-46-10h91v1.8h-91zM-46-16h91v.9h-91z${posts.join('')}`,
  );
}

function dock(pen: Pen) {
  pen.scale(random.pick([1, -1]), 1);
  fill(pen, '#5b4836', 'M-46-11h2V0h-2zM-27-11h2V0h-2zM-8-11h2V0h-2z');
  fill(pen, '#c7b18c', 'M-48-7h44v3h-44z');
  if (random.chance(0.7)) {
    fill(pen, '#f5f5f0', 'M0-9h49L41 0H1z');
    fill(
      pen,
      random.pick(['#b3382c', '#1f4f86', '#22303a']),
      'M1-5h44l-2 2H1zM5-21h22v2.500H5zM7-19h1v10H7zM24-19h1v10h-1z',
    );
    fill(pen, '#9cc3d5', 'M29-9v-5h3l6 5z');
  }
}

function paintLooks(paint: (pen: Pen) => void, pixels: number, aspect: number) {
  return Array.from({ length: LOOKS }, () => {
    const clear = new OffscreenCanvas(pixels, pixels * aspect).getContext(
      '2d',
    ) as Pen;
    clear.transform(
      pixels / 100,
      0,
      0,
      pixels / 100,
      pixels / 2,
      clear.canvas.height,
    );
    paint(clear);
    return HAZES.map((haze, depth) => {
      const shrink = 1 + depth * 0.7;
      const hazy = new OffscreenCanvas(
        pixels / shrink,
        (pixels * aspect) / shrink,
      );
      const pen = hazy.getContext('2d') as Pen;
      pen.imageSmoothingQuality = 'high';
      pen.drawImage(clear.canvas, 0, 0, hazy.width, hazy.height);
      pen.globalCompositeOperation = 'source-atop';
      pen.fillStyle = `rgb(160 192 208 / ${haze})`;
      pen.fillRect(0, 0, hazy.width, hazy.height);
      return hazy.transferToImageBitmap();
    });
  });
}

const SPRITES = {
  house: paintLooks(house, 280, HOUSE_ASPECT),
  dock: paintLooks(dock, 200, 0.24),
  tree: paintLooks(tree, 130, 1.7),
  grove: paintLooks(grove, 280, 0.44),
  lawn: [],
};

export function spriteFor(
  { kind, look }: Prop,
  depthM: number,
): ImageBitmap | undefined {
  const haze = Math.floor(HAZES.length * (1 - Math.exp(-depthM / 1100)));
  return SPRITES[kind][Math.floor(look * LOOKS)]?.[haze];
}
