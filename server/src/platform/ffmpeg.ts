import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { type Environment, SetupError } from './settings';

const MOST_ERROR_CHARACTERS = 2000;

export interface RunOptions {
  /** Yields the processor to requests and to live video. */
  lowPriority?: boolean;
  timeoutMs?: number;
  /** Kills the program. The call then rejects with the signal's reason. */
  signal?: AbortSignal;
}

export class FfmpegMissing extends SetupError {}

/** It ran, and failed or ran out of time. The message is safe to log. */
export class FfmpegFailed extends Error {}

/** ffmpeg quotes its input in errors, and a camera's address holds its password. */
function withoutAddresses(text: string): string {
  return text.replace(/\b(rtsps?|https?):\/\/\S+/gi, '$1://…');
}

/**
 * Starts a watchdog that kills `pid` if this process dies in any way. Returns a function that stops
 * the watchdog.
 */
function guard(pid: number): () => void {
  const script = 'read done || kill -9 "$1"';
  const sentry = spawn('/bin/sh', ['-c', script, 'ffmpeg-guard', String(pid)], {
    stdio: ['pipe', 'ignore', 'ignore'],
  });
  // Ctrl-C reaches the watchdog too, so it may be gone before it is stopped.
  sentry.on('error', () => undefined).stdin?.on('error', () => undefined);
  return () => void sentry.stdin?.end('\n');
}

async function run(program: string, args: string[], options: RunOptions): Promise<Buffer> {
  const { lowPriority, timeoutMs, signal } = options;
  signal?.throwIfAborted();
  const child = spawn(program, ['-hide_banner', '-loglevel', 'error', ...args], {
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  if (child.pid === undefined) {
    const [error] = (await once(child, 'error')) as [NodeJS.ErrnoException];
    if (error.code !== 'ENOENT' && error.code !== 'EACCES') throw error;
    throw new FfmpegMissing(`Cannot run ${program}. Install ffmpeg, or set FFMPEG_PATH.`);
  }
  const standDown = guard(child.pid);
  if (lowPriority) setPriority(child.pid, constants.priority.PRIORITY_LOW);

  const kill = (): void => void child.kill('SIGKILL');
  const timer = timeoutMs === undefined ? undefined : setTimeout(kill, timeoutMs);
  signal?.addEventListener('abort', kill);
  let errors = '';
  child.stderr.setEncoding('utf8').on('data', (text: string) => {
    if (errors.length < MOST_ERROR_CHARACTERS) errors += text;
  });

  const [output] = await Promise.all([buffer(child.stdout), once(child, 'close')]).finally(() => {
    clearTimeout(timer);
    signal?.removeEventListener('abort', kill);
    standDown();
  });
  signal?.throwIfAborted();
  if (child.exitCode === 0) return output;
  const ending = child.killed
    ? 'ran out of time'
    : `ended with ${child.exitCode ?? child.signalCode}`;
  const said = withoutAddresses(errors).slice(0, MOST_ERROR_CHARACTERS).trim();
  throw new FfmpegFailed(`${basename(program)} ${ending}. ${said}`);
}

/** Runs ffmpeg with no shell, and gives what it wrote to stdout. It never outlives this process. */
export function runFfmpeg(
  env: Environment,
  args: string[],
  options: RunOptions = {},
): Promise<Buffer> {
  return run(env.FFMPEG_PATH || 'ffmpeg', ['-nostdin', ...args], options);
}

/** The same for ffprobe, which is looked for beside ffmpeg. */
export function runFfprobe(
  env: Environment,
  args: string[],
  options: RunOptions = {},
): Promise<Buffer> {
  return run(join(dirname(env.FFMPEG_PATH || '.'), 'ffprobe'), args, options);
}
