import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { CLI } from '../../../../scripts/lib/build.js';

/** Runs the built `workplace-safety` in a process of its own. */
export function command(args: string[], env: Record<string, string>, wrapper: string[] = []) {
  return startProcess([...wrapper, process.execPath, CLI, ...args], env);
}

export function startProcess([program, ...args]: string[], env: object, cwd?: string) {
  const child = spawn(program, args, { cwd, env: { PATH: process.env.PATH, ...env } });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const finished = once(child, 'close').then(([status]) => ({ status, ...output }));
  return {
    pid: child.pid,
    finished,
    /** The first group of the pattern, once it has been printed. */
    async printed(pattern: RegExp) {
      while (!pattern.test(output.stdout)) {
        const ended = await Promise.race([once(child.stdout, 'data').then(() => null), finished]);
        if (ended) throw new Error(`It ended without printing ${pattern}: ${ended.stderr}`);
      }
      return pattern.exec(output.stdout)[1];
    },
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return finished;
    },
  };
}
