// Redraws the launcher icons: node app/assets/draw-icons.mjs
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

const beside = (name) => fileURLToPath(new URL(name, import.meta.url));
const read = (name) => JSON.parse(readFileSync(beside(`../src/lib/theme/${name}.json`), 'utf8'));
const palette = read('palette');
const paths = read('mark').map(({ d, fill }) => `<path d="${d}" fill="${palette[fill].light}"/>`);

function draw(viewBox) {
  const size = 'width="1024" height="1024"';
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="${viewBox}">${paths.join('')}</svg>`,
    ),
  );
}

await draw('0 0 96 96')
  .flatten({ background: palette['primary-pressed'].light })
  .toFile(beside('icon.png'));
// Android masks all but the middle two thirds.
await draw('-24 -24 144 144').toFile(beside('adaptive-icon.png'));
