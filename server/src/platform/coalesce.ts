import { setImmediate as nextTurn } from 'node:timers/promises';

const MOST_KEYS = 500;

/**
 * Lets callers who ask at about the same time share one look-up. It is no cache: a caller is
 * only ever answered by a look-up that began after they asked.
 */
export function coalesce<Key, Result>(
  lookUp: (keys: Key[]) => Promise<Result>,
): (key: Key) => Promise<Result> {
  let gathering: { keys: Set<Key>; result: Promise<Result> } | undefined;
  let underWay: Promise<unknown> = Promise.resolve();

  return (key) => {
    if (!gathering || gathering.keys.size >= MOST_KEYS) {
      const keys = new Set<Key>();
      const result = underWay
        .then(() => nextTurn())
        .then(() => {
          if (gathering?.keys === keys) gathering = undefined;
          return lookUp([...keys]);
        });
      underWay = result.catch(() => undefined);
      gathering = { keys, result };
    }
    gathering.keys.add(key);
    return gathering.result;
  };
}
