// Runs after the web export: gives the service worker the list of this release's files.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from './lib/run.js';

const EXPORT = join(ROOT, 'app/dist');
const WORKER = 'service-worker.js';

const files = readdirSync(EXPORT, { recursive: true, encoding: 'utf8' })
  .filter((file) => file !== WORKER && statSync(join(EXPORT, file)).isFile())
  .sort();
const hash = createHash('sha256');
for (const file of files) hash.update(file).update(readFileSync(join(EXPORT, file)));

const release = { id: hash.digest('hex').slice(0, 16), files: files.map((file) => `/${file}`) };
const source = readFileSync(join(ROOT, 'app/public', WORKER), 'utf8');
writeFileSync(join(EXPORT, WORKER), `self.RELEASE = ${JSON.stringify(release)};\n${source}`);
