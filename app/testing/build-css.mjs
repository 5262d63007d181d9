// Prints the stylesheet that Metro hands to NativeWind. Tailwind cannot load inside Jest.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import tailwind from '@tailwindcss/postcss';
import postcss from 'postcss';

const from = fileURLToPath(new URL('../global.css', import.meta.url));
const { css } = await postcss([tailwind({ optimize: true })]).process(readFileSync(from), { from });
process.stdout.write(css);
