import { DAY, SECOND } from '@safety/domain/common/time';

import type { Database } from '../platform/db/tables';

export interface Gauge {
  name: string;
  help: string;
  /** By label set, written as Prometheus does. */
  values: Record<string, number>;
}

function byChannel(rows: { channel: string; value: number }[]): Gauge['values'] {
  return Object.fromEntries(
    ['sms', 'wechat'].map((channel) => [
      `{channel="${channel}"}`,
      rows.find((row) => row.channel === channel)?.value ?? 0,
    ]),
  );
}

/** Read from the database, so every process reports the whole installation. */
export async function readGauges(db: Database, now: number): Promise<Gauge[]> {
  const count = db.fn.countAll<number>().as('value');
  const [queued, failed, unsealed, relays] = await Promise.all([
    db
      .selectFrom('alerts')
      .select(['channel', count, (eb) => eb.fn.min('createdAt').as('oldest')])
      .where('runAt', 'is not', null)
      .groupBy('channel')
      .execute(),
    db
      .selectFrom('alerts')
      .select(['channel', count])
      .where('fault', 'is not', null)
      .where('state', '=', 'failed')
      .where('createdAt', '>', now - DAY)
      .groupBy('channel')
      .execute(),
    db.selectFrom('unsealedEvents').select(count).executeTakeFirstOrThrow(),
    db
      .selectFrom('relays')
      .select(count)
      .where('heldUntil', '>', Date.now())
      .executeTakeFirstOrThrow(),
  ]);
  const ages = queued.map(({ channel, oldest }) => ({ channel, value: (now - oldest) / SECOND }));
  return [
    { name: 'alerts_queued', help: 'Alerts waiting to be sent.', values: byChannel(queued) },
    {
      name: 'alert_queue_age_seconds',
      help: 'How long the oldest has waited.',
      values: byChannel(ages),
    },
    {
      name: 'alerts_failed',
      help: "Of the last day's alerts, those given up on.",
      values: byChannel(failed),
    },
    {
      name: 'unsealed_events',
      help: 'Audit events not yet sealed.',
      values: { '': unsealed.value },
    },
    { name: 'relays', help: 'Cameras being relayed for live view.', values: { '': relays.value } },
  ];
}
