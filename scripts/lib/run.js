import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const CACHE = join(ROOT, '.cache');

/** @typedef {{ cwd?: string, env?: Record<string, string>, capture?: boolean }} RunOptions */

/**
 * Progress goes to stderr, so that stdout carries only what the command itself prints.
 * @param {string} message
 * @returns {void}
 */
export function say(message) {
  process.stderr.write(`${message}\n`);
}

/**
 * Runs a program, one from node_modules too. Its output is shown on stderr, or with `capture`
 * returned. A failure throws, with the captured output in the message.
 * @param {string[]} commandLine
 * @param {RunOptions} [options]
 * @returns {Promise<string>}
 */
export async function run([command = '', ...args], { cwd = ROOT, env, capture } = {}) {
  const child = spawn(command, args, {
    cwd,
    stdio: capture ? ['ignore', 'pipe', 'pipe'] : ['ignore', 2, 2],
    env: {
      ...process.env,
      PATH: [join(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter),
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      ...env,
    },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const [code, signal] = await once(child, 'close');
  if (code !== 0)
    throw new Error(`${output}"${[command, ...args].join(' ')}" failed (${signal ?? code})`);
  return output;
}

/**
 * Announces a piece of work, shows signs of life while it lasts, and says how it ended.
 * @template T
 * @param {string} title
 * @param {() => Promise<T>} work
 * @returns {Promise<T>}
 */
export async function step(title, work) {
  const began = Date.now();
  const elapsed = () => `${Math.round((Date.now() - began) / 1000)} s`;
  const ticker = setInterval(() => say(`  ${title}: ${elapsed()} so far`), 30_000);
  say(`→ ${title}`);
  try {
    const result = await work();
    say(`✓ ${title} (${elapsed()})`);
    return result;
  } catch (error) {
    say(`✗ ${title} (${elapsed()})`);
    throw error;
  } finally {
    clearInterval(ticker);
  }
}

/**
 * Shows a failure without a stack trace, and makes the script end with status 1.
 * @param {Error} error
 * @returns {void}
 */
export function fail(error) {
  say(error.message);
  process.exitCode = 1;
}

/**
 * Works through the items in order, with up to `lanes` of them under way at once.
 * @template T, R
 * @param {T[]} items
 * @param {number} lanes
 * @param {(item: T) => Promise<R>} work
 * @returns {Promise<R[]>} In the order in which they ended.
 */
export async function sideBySide(items, lanes, work) {
  const queue = items.values();
  const results = [];
  const lane = async () => {
    for (const item of queue) results.push(await work(item));
  };
  await Promise.all(Array.from({ length: lanes }, lane));
  return results;
}
