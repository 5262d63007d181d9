import { HOUR, MINUTE } from '@safety/domain/common/time';
import { expect, onTestFinished, test } from 'vitest';

import { command } from '../../__tests__/support/command';
import { createPlant } from '../../__tests__/support/plant';
import { createInstallation, startServer } from '../../__tests__/support/server';
import { messageAbout } from './support/scene';
import { startSmsReceiver } from './support/sms-receiver';

test('after an hour without a gateway and a kill in mid-send, every alert goes out under its first id', async () => {
  const sms = await startSmsReceiver();
  onTestFinished(sms.close);
  const installation = await createInstallation();
  onTestFinished(installation.destroy);
  const start = (now) => startServer({ installation, env: sms.env, now });

  sms.answer = () => ({ status: 502 });
  const before = await start(Date.now() - HOUR - 10 * MINUTE);
  const plant = await createPlant(before);
  const hazards = [];
  for (let count = 0; count < 6; count++) {
    hazards.push(await plant.hazard());
    await before.sweep();
    before.clock.advance(10 * MINUTE);
  }
  await before.close();
  const ids = [...new Set(sms.attempts.map(({ id }) => id))].sort();
  expect(ids).toHaveLength(hazards.length);

  Object.assign(sms, { attempts: [], answer: () => new Promise(() => {}) });
  const doomed = command(['serve'], { ...installation.env, ...sms.env, LOG_LEVEL: 'debug' });
  onTestFinished(() => doomed.stop('SIGKILL'));
  await expect.poll(() => sms.attempts).toHaveLength(ids.length);
  const { stderr } = await doomed.stop('SIGKILL');
  expect(stderr).not.toContain(plant.head.phone);

  sms.answer = () => ({});
  const after = await start(Date.now() + 2 * MINUTE);
  onTestFinished(after.close);
  for (const hazard of hazards) expect((await messageAbout(after, hazard)).state).toBe('sent');
  expect(sms.messages.map(({ id }) => id).sort()).toEqual(ids);
});
