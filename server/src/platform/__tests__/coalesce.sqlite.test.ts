import { expect, test } from 'vitest';

import { coalesce } from '../coalesce';

test('callers share a look-up, but never one that began before they asked', async () => {
  const lookUps = [];
  const ask = coalesce(
    (keys) => new Promise((resolve, reject) => lookUps.push({ keys, resolve, reject })),
  );
  const early = Promise.allSettled([ask('a'), ask('b'), ask('a')]);
  await expect.poll(() => lookUps).toHaveLength(1);
  const late = ask('a');
  lookUps[0].reject(new Error('down'));
  await expect.poll(() => lookUps).toHaveLength(2);
  lookUps[1].resolve('fresh');

  expect(lookUps.map(({ keys }) => keys)).toEqual([['a', 'b'], ['a']]);
  expect((await early).map(({ status }) => status)).toEqual(Array(3).fill('rejected'));
  expect(await late).toBe('fresh');
});
