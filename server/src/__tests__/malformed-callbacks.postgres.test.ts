// What gateways and devices send, with credentials that get it past the door.
import { wechatApi } from '@safety/domain/alerts/channels-api';
import { feedApi } from '@safety/domain/devices/feed-api';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startOfficialAccount } from '../alerts/__tests__/support/official-account';
import { addDevice } from '../devices/__tests__/support';
import { asText, awkwardValues } from './support/awkward';
import { createPlant } from './support/plant';
import { startServer } from './support/server';

let wechat, server, plant;
beforeAll(async () => {
  wechat = await startOfficialAccount();
  server = await startServer({ env: wechat.env });
  plant = await createPlant(server);
  await server.scheduler.stop();
});
afterAll(() => server.close().then(wechat.close));

function rowCounts() {
  const tables = ['auditEvents', 'counters', 'wechatReceipts', 'readings', 'alarms'];
  const count = server.db.fn.countAll().as('rows');
  return Promise.all(tables.map((table) => server.db.selectFrom(table).select(count).execute()));
}

/** Puts awkward values in each place in turn. Some must be taken, or nothing was really tried. */
async function tryEach(name, places, send) {
  let taken = 0;
  for (const [index, value] of awkwardValues(name, 4 * places.length).entries()) {
    const place = places[index % places.length];
    const before = await rowCounts();
    server.clock.advance(1000);
    const response = await send(place, value);
    const what = `${place} = ${JSON.stringify(value).slice(0, 60)}: ${await response.text()}`;
    expect(response.status, what).toBeLessThan(500);
    if (response.ok) taken++;
    else expect(await rowCounts(), what).toEqual(before);
  }
  expect(taken).toBeGreaterThan(0);
}

test.each(['SCAN', 'unsubscribe', 'TEMPLATESENDJOBFINISH'])(
  "WeChat's %s never fails, and never writes what it refuses",
  async (Event) => {
    const places = ['FromUserName', 'Event', 'EventKey', 'MsgID', 'Status', 'envelope'];
    await tryEach(Event, places, async (place, value) => {
      const fields = { FromUserName: 'openid', Event, EventKey: '', MsgID: 1, Status: 'success' };
      if (place !== 'envelope')
        return wechat.callback(server, { ...fields, [place]: asText(value) })();
      const rewrite = (body) => body.replace('<Encrypt>', asText(value));
      return wechat.callback(server, fields, { rewrite })();
    });
  },
);

test.each(['\0', 'x'.repeat(5000)])('no awkward openid can be linked (%#)', async (openid) => {
  await plant.head.call(wechatApi.createCode, { body: {} });
  expect((await wechat.scan(server, openid)).status).toBe(403);
});

test.each(['readings', 'alarms'])(
  "a device's %s never fail, or write what is refused",
  async (kind) => {
    const { key } = await addDevice(server, plant);
    const headers = { authorization: `Bearer ${key}` };
    await tryEach(kind, Object.keys(feedApi[kind].body.shape), (place, value) =>
      server.anonymous.send(feedApi[kind], {
        headers,
        body: { type: 'gas', value: 1, [place]: value },
      }),
    );
  },
);
