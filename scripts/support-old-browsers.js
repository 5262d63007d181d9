// Runs after the web export: adds what the browsers in app/browsers.json need. It is no part of
// the Babel or PostCSS config, which the phone builds read too.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import compat from 'core-js-compat';
import { build } from 'esbuild';
import { browserslistToTargets, transform } from 'lightningcss';
import postcss from 'postcss';
import logical from 'postcss-logical';

import { ROOT } from './lib/run.js';

const EXPORT = join(ROOT, 'app/dist');
const oldest = JSON.parse(readFileSync(join(ROOT, 'app/browsers.json'), 'utf8'));

// Our layers hold only variables that no other layer sets, so their order decides nothing.
const unwrapLayers = {
  postcssPlugin: 'unwrap-layers',
  AtRule: { layer: (layer) => layer.replaceWith(layer.nodes ?? []) },
};

/** @returns {Promise<void>} */
async function lowerCss() {
  const { chrome, firefox, ios } = oldest;
  const targets = browserslistToTargets([
    `chrome ${chrome}`,
    `firefox ${firefox}`,
    `ios_saf ${ios}`,
  ]);
  const folder = join(EXPORT, '_expo/static/css');
  for (const name of readdirSync(folder)) {
    const from = join(folder, name);
    const { css } = await postcss([unwrapLayers, logical()]).process(readFileSync(from), { from });
    const { code } = transform({ filename: name, code: Buffer.from(css), targets, minify: true });
    writeFileSync(from, code);
  }
}

/** @returns {Promise<void>} */
async function addPolyfills() {
  const { list } = compat({
    targets: oldest,
    modules: [
      /^es\./,
      'web.structured-clone',
      'web.url.can-parse',
      'web.url.parse',
      'web.url-search-params.size',
    ],
    // These would replace fast built-ins, to mend corner cases.
    exclude: [/^es\.(array\.(push|unshift|includes)|json\.|regexp\.)/],
  });
  const contents = list.map((name) => `import 'core-js/modules/${name}.js';`).join('');
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: ROOT },
    target: Object.entries(oldest).map(([browser, version]) => browser + version),
    bundle: true,
    minify: true,
    write: false,
  });
  const [{ text }] = outputFiles;
  const hash = createHash('sha256').update(text).digest('hex').slice(0, 32);
  const path = `/_expo/static/js/web/polyfills-${hash}.js`;
  writeFileSync(join(EXPORT, path), text);
  const page = join(EXPORT, 'index.html');
  const tag = `<script src="${path}" defer></script>`;
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${tag}</head>`));
}

await lowerCss();
await addPolyfills();
