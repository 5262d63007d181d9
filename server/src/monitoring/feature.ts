import { setTimeout as sleep } from 'node:timers/promises';

import { notFound } from '@safety/domain/common/refusal';
import { MINUTE, SECOND } from '@safety/domain/common/time';
import { monitoringApi, type ServerStatus } from '@safety/domain/monitoring/api';
import type { Problem } from '@safety/domain/monitoring/problems';
import { sql } from 'kysely';
import { z } from 'zod';

import { scheduleBackups } from '../backup/schedule';
import type { Services } from '../organisations/directories';
import type { Feature } from '../platform/feature';
import { bearerToken } from '../platform/http/caller';
import { respond } from '../platform/http/routes';
import type { Worker, WorkerRuns } from '../platform/jobs/workers';
import { sameSecret } from '../platform/keyring';
import { readSettings } from '../platform/settings';
import { VERSION } from '../platform/version';
import { type Checks, createChecks, probeFiles } from './checks';
import type { Metrics } from './metrics';
import { operatorAlerts } from './operator-alerts';

const LONGEST_WAIT_AT_STOP = 2 * SECOND;

const metricsSettings = z.object({ METRICS_TOKEN: z.string().min(16).optional() });

function selfCheck(services: Services, checks: Checks): Worker {
  const alertOperator = operatorAlerts(services);
  let before: Problem[] = [];
  return {
    name: 'self-check',
    everyMs: MINUTE,
    async run(now) {
      await checks.probe();
      const problems = await checks.problems(now);
      // Only problems that two checks in a row have found, so that a database restart alerts
      // nobody.
      const lasting = problems.filter(({ kind }) => before.some((each) => each.kind === kind));
      before = problems;
      await alertOperator(lasting, now);
    },
  };
}

/** Health, metrics, the daily backup and alerts to the operator. */
export function monitoringFeature(
  services: Services,
  runs: WorkerRuns,
  command?: string[],
): Feature {
  const { db, disk, env } = services;
  const { METRICS_TOKEN = '' } = readSettings(metricsSettings, env);
  const stopping = new AbortController();
  const backups = scheduleBackups(services, command, stopping.signal);
  const checks = createChecks(services, runs, backups);
  let metrics: Metrics | undefined;

  const statusAt = async (now: number): Promise<ServerStatus> => ({
    version: VERSION,
    freeBytes: await disk.measure().then(
      ({ freeBytes }) => freeBytes,
      () => 0,
    ),
    problems: await checks.problems(now),
    backup: await backups.status(),
  });

  return {
    workers: [selfCheck(services, checks), backups.worker],
    routes: [
      respond(monitoringApi.health, async ({ reply, now }) => {
        await sql`select 1`.execute(db);
        const problems = (await checks.problems(now)).map(({ kind }) => kind);
        const answer = { version: VERSION, problems };
        // A load balancer drops a server that answers 503, so answer it only when alarms cannot be
        // stored.
        if (problems.includes('database_unwritable'))
          return reply.code(503).send({ status: 'failing', ...answer });
        return { status: problems.length > 0 ? 'degraded' : 'ok', ...answer } as const;
      }),
      respond(monitoringApi.status, ({ now }) => statusAt(now)),
      respond(monitoringApi.metrics, async ({ request, reply, now }) => {
        if (!metrics || !sameSecret(bearerToken(request), METRICS_TOKEN)) throw notFound();
        return reply.type(metrics.contentType).send(await metrics.scrape(await statusAt(now), now));
      }),
    ],
    onResponse: (reply) => metrics?.observe(reply),
    async start() {
      if (METRICS_TOKEN) metrics = (await import('./metrics')).createMetrics(services, runs);
    },
    async stop() {
      stopping.abort();
      // Notes how far the record got. A store that is down does not hold up the stop.
      const noting = probeFiles(services).catch(() => undefined);
      await Promise.race([noting, sleep(LONGEST_WAIT_AT_STOP, null, { ref: false })]);
    },
  };
}
