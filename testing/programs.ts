import { findProgram, missingProgram } from '../scripts/lib/programs.js';

/**
 * The path of a system program. Where it is absent the running test is skipped, naming it.
 * `runner` is vitest's test context or Playwright's `test`.
 */
export function programOrSkip(
  command: string,
  runner: { skip: (condition: boolean, reason: string) => void },
): string {
  const path = findProgram(command);
  runner.skip(!path, missingProgram(command));
  return path as string;
}
