import { z } from 'zod';

import { changedMeanwhile } from './refusal';

/** In the answer for anything that can be edited. It changes with each edit, in no set order. */
export const versioned = { version: z.number().int() };

/** In the body of an edit: the version that the editor read. */
export const versionRead = { version: z.number().int().optional() };

/** Refuses an edit of an older copy, which would undo what was saved since. */
export function checkVersion(read: number | undefined, current: number): void {
  if (read !== undefined && read !== current) throw changedMeanwhile();
}
