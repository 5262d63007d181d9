import sharp from 'sharp';

/** Where the stored top left corner belongs by the EXIF standard, and the upright size. */
export const ORIENTATIONS = [
  { orientation: undefined, red: 'top left', width: 480, height: 360 },
  ...['top left', 'top right', 'bottom right', 'bottom left'].flatMap((red, index) => [
    { orientation: index + 1, red, width: 480, height: 360 },
    { orientation: index + 5, red, width: 360, height: 480 },
  ]),
];

/** A grey JPEG, stored 480 × 360 with a red top left corner. */
export function turnedPhoto(orientation?: number) {
  const drawing = `<svg width="480" height="360"><rect width="480" height="360" fill="gray"/>
    <rect width="30" height="30" fill="red"/></svg>`;
  const image = sharp(Buffer.from(drawing)).jpeg();
  return (orientation ? image.withMetadata({ orientation }) : image).toBuffer();
}

/** A picture's size, its red corner, and the extent of each line of white text on it. */
export async function look(picture: Buffer, textBelow = 0) {
  const { data, info } = await sharp(picture)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const at = (x, y) => (y * width + x) * 3;
  const lines = [];
  for (let y = Math.round(height * textBelow); y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (Math.min(data[at(x, y) + 1], data[at(x, y) + 2]) < 170) continue;
      if (!(lines.at(-1)?.bottom >= y - 2)) lines.push({ top: y, left: x, right: x, ink: 0 });
      const line = lines.at(-1);
      const [left, right] = [Math.min(line.left, x), Math.max(line.right, x)];
      Object.assign(line, { bottom: y, left, right, width: right - left, ink: line.ink + 1 });
    }
  }
  const corners = {
    'top left': at(4, 4),
    'top right': at(width - 5, 4),
    'bottom left': at(2, height - 2),
    'bottom right': at(width - 3, height - 2),
  };
  const red = Object.keys(corners).filter((c) => data[corners[c]] > data[corners[c] + 1] + 50);
  return { width, height, lines, red: red.join() };
}
