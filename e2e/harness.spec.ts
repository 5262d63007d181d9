// The other specs rely on these: a harness that noticed nothing would let every one of them pass.
import { HOUR } from '@safety/domain/common/time';

import { expect, test } from './support/fixtures';

test('notices an uncaught error and a script that the policy blocks', async ({ open, faults }) => {
  const page = await open(null);
  await page.evaluate(() => {
    setTimeout(() => {
      throw new Error('on purpose');
    });
    document.head.append(Object.assign(document.createElement('script'), { text: '1' }));
  });
  await expect.poll(() => faults.length).toBe(2);
  expect(faults.splice(0).sort()).toEqual([
    expect.stringContaining('Content security policy: script-src'),
    expect.stringContaining('on purpose'),
  ]);
});

test('notices a request to another host', async ({ open, server, faults }) => {
  const page = await open(null);
  await page.goto(`${server.url.replace('127.0.0.1', 'localhost')}/api/health`);
  await page.close();
  expect(faults.splice(0)).toContainEqual(
    expect.stringContaining('another host: http://localhost'),
  );
});

for (const [permissions, answer] of [
  [['camera', 'geolocation'], 'fulfilled'],
  [[], 'rejected'],
] as const) {
  test(`camera and location are ${answer} as the test asks`, async ({ open }) => {
    const page = await open(null, '/', { permissions: [...permissions] });
    const answers = await page.evaluate(async () => {
      const results = await Promise.allSettled([
        navigator.mediaDevices.getUserMedia({ video: true }),
        new Promise((resolve, reject) => navigator.geolocation.getCurrentPosition(resolve, reject)),
      ]);
      return results.map(({ status }) => status);
    });
    expect(answers).toEqual([answer, answer]);
  });
}

test("the browser's clock follows the server's", async ({ open, passTime, server }) => {
  const page = await open(null, '/', { clockError: 5 * HOUR });
  const hoursAhead = async () =>
    Math.round(((await page.evaluate(() => new Date().getTime())) - server.clock.now()) / HOUR);
  expect(await hoursAhead()).toBe(5);
  await passTime(48 * HOUR);
  expect(await hoursAhead()).toBe(5);
  await page.reload();
  expect(await hoursAhead()).toBe(5);
});
