import { MINUTE } from '@safety/domain/common/time';
import { expect, onTestFinished, test } from 'vitest';

import { createPlant } from '../../__tests__/support/plant';
import { START, startServer } from '../../__tests__/support/server';
import { updateAll } from '../../platform/db/writes';

const METRICS_TOKEN = 'a token for the scraper';

test('metrics need the token, and show waiting and failed alerts', async () => {
  const server = await startServer({ env: { METRICS_TOKEN } });
  onTestFinished(() => server.close());
  const scrape = (token) =>
    fetch(`${server.url}/api/metrics`, { headers: { authorization: `Bearer ${token}` } });
  const plant = await createPlant(server);
  const [waiting, failed] = [await plant.hazard(), await plant.hazard()];
  await server.sweep();
  const sms = ({ id }, set) => updateAll('alerts', { subjectId: id, channel: 'sms' }, set);
  await server.services.commit([
    sms(waiting, { state: 'queued', runAt: START + 10 * MINUTE }),
    sms(failed, { state: 'failed', fault: 'unreachable' }),
  ]);
  server.clock.advance(2 * MINUTE);

  expect((await scrape(plant.admin.tokens.token)).status).toBe(404);
  expect((await (await scrape(METRICS_TOKEN)).text()).split('\n')).toEqual(
    expect.arrayContaining([
      'workplace_safety_alerts_queued{channel="sms"} 1',
      'workplace_safety_alert_queue_age_seconds{channel="sms"} 120',
      'workplace_safety_alerts_failed{channel="sms"} 1',
      'workplace_safety_alerts_failed{channel="wechat"} 0',
      'workplace_safety_relays 0',
    ]),
  );
});
