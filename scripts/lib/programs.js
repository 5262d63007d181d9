import { existsSync, readdirSync } from 'node:fs';
import { homedir } from 'node:os';
import { delimiter, join, resolve } from 'node:path';

/**
 * @typedef {object} Program
 * @property {string[]} provides Commands, or absolute paths, that exist once it is installed.
 * @property {string} neededFor
 * @property {boolean} [product] The product needs it, and not only its tests.
 * @property {string[]} [debian] Debian's packages.
 * @property {boolean} [service] Installing would start a daemon, so it is unpacked instead.
 * @property {string} [conda] The conda-forge package, where Debian has none.
 * @property {string} [brew] Homebrew's formula or cask, for the hint on macOS.
 */

/** @type {Program[]} */
export const PROGRAMS = [
  {
    provides: ['ffmpeg', 'ffprobe'],
    neededFor: 'video watermarks and live view',
    product: true,
    debian: ['ffmpeg'],
    brew: 'ffmpeg',
  },
  {
    provides: ['chromium'],
    neededFor: 'the browser tests',
    debian: ['chromium'],
    brew: 'google-chrome',
  },
  {
    provides:
      process.platform === 'linux'
        ? ['/usr/share/fonts/opentype/noto/NotoSansCJK-Regular.ttc']
        : [],
    neededFor: 'Chinese text in the browser tests',
    debian: ['fonts-noto-cjk'],
  },
  {
    provides: ['postgres', 'initdb'],
    neededFor: 'the server tests on PostgreSQL',
    debian: ['postgresql'],
    service: true,
    brew: 'postgresql',
  },
  {
    provides: ['pdftotext', 'pdftoppm', 'pdfinfo', 'pdfimages'],
    neededFor: 'the PDF tests',
    debian: ['poppler-utils'],
    brew: 'poppler',
  },
  {
    provides: ['mosquitto_pub'],
    neededFor: 'the MQTT tests',
    debian: ['mosquitto-clients'],
    brew: 'mosquitto',
  },
  { provides: ['curl'], neededFor: 'the device set-up test', debian: ['curl'], brew: 'curl' },
  {
    provides: ['nginx'],
    neededFor: 'the test of several processes',
    debian: ['nginx'],
    service: true,
    brew: 'nginx',
  },
  {
    provides: ['bearerbox', 'smsbox', 'fakesmsc'],
    neededFor: 'the SMS gateway tests',
    debian: ['kannel', 'kannel-extras'],
    service: true,
  },
  {
    provides: ['mediamtx'],
    neededFor: 'the RTSP camera tests',
    conda: 'mediamtx',
    brew: 'mediamtx',
  },
  {
    provides: ['weed'],
    neededFor: 'the tests of an S3-compatible store',
    conda: 'seaweedfs',
    brew: 'seaweedfs',
  },
];

/** Shared by every checkout. Root's is outside its home, where PostgreSQL's user can read it. */
export const PROGRAM_CACHE = join(
  process.getuid?.() === 0 ? '/var/cache' : process.env.XDG_CACHE_HOME || join(homedir(), '.cache'),
  'workplace-safety',
);

/** @type {Record<string, string[]>} */
const OTHER_NAMES = {
  chromium: [
    'chromium-browser',
    'google-chrome',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  ],
};

/** @returns {string[]} */
function searchPath() {
  const debianPostgres = '/usr/lib/postgresql';
  const versions = existsSync(debianPostgres) ? readdirSync(debianPostgres).reverse() : [];
  return [
    ...(process.env.PATH ?? '').split(delimiter).filter(Boolean),
    ...versions.map((version) => join(debianPostgres, version, 'bin')),
    join(PROGRAM_CACHE, 'bin'),
  ];
}

/**
 * A setting such as CHROMIUM_PATH overrides the search.
 * @param {string} command
 * @returns {string | undefined}
 */
export function findProgram(command) {
  const chosen = process.env[`${command.toUpperCase()}_PATH`];
  const folders = searchPath();
  return (chosen ? [chosen] : [command, ...(OTHER_NAMES[command] ?? [])])
    .flatMap((name) => folders.map((folder) => resolve(folder, name)))
    .find(existsSync);
}

/**
 * @param {string} command
 * @returns {string}
 */
export function missingProgram(command) {
  return `${command} is not installed; "npm run setup" installs it or says how to`;
}

/**
 * @param {string} command
 * @returns {string}
 */
export function requireProgram(command) {
  const path = findProgram(command);
  if (!path) throw new Error(missingProgram(command));
  return path;
}
