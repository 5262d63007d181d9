import { createHash } from 'node:crypto';

/** A version for a thing with no counter of its own: a digest of what an editor can change. */
export function contentVersion(fields: object): number {
  const content = JSON.stringify(Object.entries(fields).sort(([a], [b]) => (a < b ? -1 : 1)));
  return createHash('sha256').update(content).digest().readUIntBE(0, 6);
}

export function withVersion<T extends object>(thing: T): T & { version: number } {
  return { ...thing, version: contentVersion(thing) };
}
