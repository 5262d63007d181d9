import { accountApi } from '@safety/domain/accounts/api';
import { expect, onTestFinished, test } from 'vitest';

import { programOrSkip } from '../../../../testing/programs';
import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { startKannel } from './support/kannel';
import { messageAbout } from './support/scene';

test('a long Chinese SMS passes through Kannel whole, and its receipt marks it delivered', async (context) => {
  const [bearerbox, smsbox, fakesmsc] = ['bearerbox', 'smsbox', 'fakesmsc'].map((name) =>
    programOrSkip(name, context),
  );
  const kannel = await startKannel({ bearerbox, smsbox, fakesmsc });
  onTestFinished(kannel.close);
  const server = await startServer({ env: { ...kannel.env, SMS_SIGNATURE: '江畔化工' } });
  onTestFinished(server.close);
  const plant = await createPlant(server);
  await plant.head.call(accountApi.setLanguage, { body: { language: 'zh' } });

  const title =
    '二号车间东侧配电箱门损坏，带电部位裸露 & 100%无遮挡+积水，附近堆放易燃纸箱，夜班人员经常由此通行';
  const hazard = await plant.hazard('reported', { title });

  await expect.poll(async () => (await messageAbout(server, hazard)).state).toBe('delivered');
  await expect
    .poll(() => kannel.partsFor(plant.head.phone).join(''))
    .toBe(
      `【江畔化工】安全提醒：新隐患。级别：一般，编号：${hazard.number}，地点：Workshop，内容：${title.slice(0, 35)}，补充：${title.slice(35)}。请在应用中查看。`,
    );
  expect(kannel.partsFor(plant.head.phone).length).toBeGreaterThan(1);
});
