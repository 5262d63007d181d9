import { GATEWAY_CHANNELS } from '@safety/domain/alerts/delivery';
import { DAY, SECOND } from '@safety/domain/common/time';
import type { ServerStatus } from '@safety/domain/monitoring/api';
import { PROBLEM_KINDS } from '@safety/domain/monitoring/problems';
import type { FastifyReply } from 'fastify';
import { Gauge, Histogram, Registry } from 'prom-client';

import type { Database } from '../platform/db/tables';
import type { WorkerRuns } from '../platform/jobs/workers';
import type { Platform } from '../platform/services';
import { failingWorkers } from './checks';

const PREFIX = 'workplace_safety_';

export interface Metrics {
  contentType: string;
  observe(reply: FastifyReply): void;
  scrape(status: ServerStatus, now: number): Promise<string>;
}

type NewGauge = (name: string, help: string, label?: string) => Gauge;

/** Read from the database, so every process reports the whole installation. */
async function addQueues(gauge: NewGauge, db: Database, now: number): Promise<void> {
  const count = db.fn.countAll<number>().as('value');
  const [queued, failed, unsealed, relays] = await Promise.all([
    db
      .selectFrom('alerts')
      .select(['channel', count, (eb) => eb.fn.min('createdAt').as('oldest')])
      .where('runAt', 'is not', null)
      // What waits for the end of somebody's quiet hours is not late.
      .where((eb) => eb('held', 'is', null).or('fault', 'is not', null))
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
  function byChannel(name: string, help: string, rows: { channel: string; value: number }[]): void {
    const metric = gauge(name, help, 'channel');
    for (const channel of GATEWAY_CHANNELS) {
      metric.labels(channel).set(rows.find((row) => row.channel === channel)?.value ?? 0);
    }
  }
  const ages = queued.map(({ channel, oldest }) => ({ channel, value: (now - oldest) / SECOND }));
  byChannel('alerts_queued', 'Alerts waiting to be sent.', queued);
  byChannel('alert_queue_age_seconds', 'How long the oldest has waited.', ages);
  byChannel('alerts_failed', "Of the last day's alerts, those given up on.", failed);
  gauge('unsealed_events', 'Audit events not yet sealed.').set(unsealed.value);
  gauge('relays', 'Cameras being relayed for live view.').set(relays.value);
}

function addStatus(gauge: NewGauge, { problems, freeBytes, backup }: ServerStatus): void {
  const problem = gauge('problem', '1 while the server has this problem.', 'kind');
  for (const kind of PROBLEM_KINDS) {
    problem.labels(kind).set(Number(problems.some((each) => each.kind === kind)));
  }
  gauge('disk_free_bytes', 'Free space for the data folder.').set(freeBytes);
  gauge('backup_last_success_timestamp_seconds', 'When the last good daily backup was taken.').set(
    backup.last ? Date.parse(backup.last.at) / SECOND : 0,
  );
}

function addWorkers(gauge: NewGauge, runs: WorkerRuns, now: number): void {
  const succeeded = gauge(
    'worker_last_success_timestamp_seconds',
    'When a job last ran to its end without a fault.',
    'worker',
  );
  const failing = gauge('worker_failing', '1 while a job keeps failing.', 'worker');
  const names = failingWorkers(runs, now);
  for (const [name, { succeededAt }] of runs) {
    succeeded.labels(name).set((succeededAt ?? 0) / SECOND);
    failing.labels(name).set(Number(names.includes(name)));
  }
}

export function createMetrics({ db, log }: Platform, runs: WorkerRuns): Metrics {
  const latency = new Histogram({
    name: `${PREFIX}http_request_duration_seconds`,
    help: 'How long requests took.',
    labelNames: ['method', 'route', 'status'],
    registers: [],
  });
  return {
    contentType: Registry.PROMETHEUS_CONTENT_TYPE,
    // The route's pattern, never the address, which could be anything.
    observe: ({ request: { method, routeOptions }, statusCode, elapsedTime }) =>
      latency
        .labels(method, routeOptions.url ?? 'other', String(statusCode))
        .observe(elapsedTime / SECOND),
    async scrape(status, now) {
      // Made afresh, so that a figure that cannot be read is absent, not stale.
      const registry = new Registry();
      registry.registerMetric(latency);
      const gauge: NewGauge = (name, help, label) =>
        new Gauge({
          name: PREFIX + name,
          help,
          labelNames: label ? [label] : [],
          registers: [registry],
        });
      addStatus(gauge, status);
      addWorkers(gauge, runs, now);
      await addQueues(gauge, db, now).catch((error: unknown) =>
        log.error({ err: error }, 'the queues could not be measured'),
      );
      return registry.metrics();
    },
  };
}
