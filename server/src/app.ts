import type { AddressInfo } from 'node:net';

import type { Endpoint } from '@safety/domain/common/endpoint';
import type { FastifyInstance } from 'fastify';

import { downloadRoutes } from './accounts/downloads';
import { accountsFeature } from './accounts/feature';
import { alertsFeature } from './alerts/feature';
import { groupChatsFeature } from './alerts/groups/feature';
import { inboxFeature } from './alerts/inbox/feature';
import { routingFeature } from './alerts/routing';
import { adoptRows } from './audit/adopt-rows';
import { sealAll } from './audit/seals';
import { checkedForServing } from './backup/installation';
import { checklistsFeature } from './checklists/feature';
import { dashboardFeature } from './dashboard/feature';
import { alarmObligations } from './devices/alarms/obligation';
import { devicesFeature } from './devices/feature';
import { liveViewFeature } from './devices/video/feature';
import { equipmentFeature } from './equipment/feature';
import { equipmentObligations } from './equipment/obligation';
import { evidenceFeature } from './evidence/feature';
import { examsFeature } from './exams/feature';
import { examObligations } from './exams/obligation';
import { gridFeature } from './grid/feature';
import { handoverFeature } from './handover/feature';
import { hazardsFeature } from './hazards/feature';
import { hazardObligations } from './hazards/obligation';
import { promisedEvidenceRoute } from './hazards/promised-evidence';
import { recheckObligations } from './hazards/recheck';
import { timeRequestObligations } from './hazards/time-requests';
import { importsFeature } from './imports/feature';
import { countersignObligations } from './inspections/countersign';
import { inspectionsFeature } from './inspections/feature';
import { roundObligations } from './inspections/obligation';
import { teamsFeature } from './inspections/teams/feature';
import { teamObligations } from './inspections/teams/obligation';
import { LISTENERS } from './listeners';
import { monitoringFeature } from './monitoring/feature';
import { createObligations, type Obligations, obligationsFeature } from './obligations/feature';
import type { ObligationKind } from './obligations/kind';
import { chainFeature } from './organisations/chain';
import { type Services, withDirectories } from './organisations/directories';
import { emergencyFeature } from './organisations/emergency';
import { organisationsFeature } from './organisations/feature';
import { needsSetup, setupToken } from './organisations/founding';
import { createGate } from './organisations/gate';
import { operatorFeature } from './organisations/operator';
import { standInsFeature } from './organisations/stand-ins';
import type { Feature } from './platform/feature';
import { mountRoutes } from './platform/http/mount';
import { createHttpServer } from './platform/http/server';
import { serviceRoutes } from './platform/http/service-routes';
import { withClockWatch } from './platform/jobs/clock-watch';
import { housekeeping } from './platform/jobs/housekeeping';
import {
  createScheduler,
  type Scheduler,
  type Worker,
  type WorkerRuns,
} from './platform/jobs/workers';
import { openPlatform, type PlatformOptions } from './platform/services';
import { SetupError } from './platform/settings';
import { recordsFeature } from './records/feature';
import { paperFeature } from './records/paper/feature';
import { shiftsFeature } from './shifts/feature';

type KindFactory = (services: Services) => ObligationKind;

const OBLIGATION_KINDS: KindFactory[] = [
  hazardObligations,
  timeRequestObligations,
  recheckObligations,
  alarmObligations,
  roundObligations,
  examObligations,
  equipmentObligations,
  countersignObligations,
  teamObligations,
];

const FEATURES: ((services: Services, obligations: Obligations) => Feature)[] = [
  accountsFeature,
  organisationsFeature,
  (services) => evidenceFeature(services, promisedEvidenceRoute),
  alertsFeature,
  hazardsFeature,
  checklistsFeature,
  equipmentFeature,
  inspectionsFeature,
  shiftsFeature,
  devicesFeature,
  inboxFeature,
  chainFeature,
  routingFeature,
  groupChatsFeature,
  standInsFeature,
  liveViewFeature,
  obligationsFeature,
  paperFeature,
  teamsFeature,
  examsFeature,
  gridFeature,
  dashboardFeature,
  handoverFeature,
  importsFeature,
  operatorFeature,
  emergencyFeature,
  recordsFeature,
];

export interface ServerOptions extends Omit<PlatformOptions, 'listeners'> {
  /** The app's web export. Without it only the API is served. */
  webDir?: string;
  /** Node's arguments for running `workplace-safety`. Without them there is no daily backup. */
  command?: string[];
  /** Kinds of waiting work beyond the product's own. */
  obligationKinds?: KindFactory[];
}

export interface RunningServer {
  /** Where it listens, which behind a proxy is not `services.publicUrl()`. */
  url: string;
  services: Services;
  endpoints: Endpoint[];
  workers: Worker[];
  http: FastifyInstance;
  /** Wakes on commits from the start. Its timers run only once they are started. */
  scheduler: Scheduler;
  /** Null once the first organisation has been set up. */
  setupLink(): Promise<string | null>;
  /** Finishes the requests and jobs under way, seals what they wrote, and closes the database. */
  close(): Promise<void>;
}

async function listen(http: FastifyInstance, host: string, port: number): Promise<string> {
  try {
    await http.listen({ host, port });
  } catch (error) {
    const { message } = error as Error;
    throw new SetupError(`Cannot listen on ${host}:${port}. Set HOST or PORT. (${message})`);
  }
  const name = ['0.0.0.0', '::'].includes(host) ? 'localhost' : host;
  return `http://${name.includes(':') ? `[${name}]` : name}:${(http.server.address() as AddressInfo).port}`;
}

export async function launchServer(options: ServerOptions): Promise<RunningServer> {
  let url = '';
  const platform = await openPlatform({ ...options, listeners: LISTENERS }, () => url);
  const services = withDirectories(await checkedForServing(platform));
  const { db, keys, settings } = services;
  await adoptRows(services);
  const runs: WorkerRuns = new Map();
  const kinds = [...OBLIGATION_KINDS, ...(options.obligationKinds ?? [])];
  const obligations = createObligations(
    services,
    kinds.map((create) => create(services)),
  );
  const features = [
    ...FEATURES.map((create) => create(services, obligations)),
    monitoringFeature(services, runs, options.command),
  ];
  const gate = createGate(services);
  const featureRoutes = features.flatMap(({ routes }) => routes);
  featureRoutes.push(...downloadRoutes(keys, gate, featureRoutes));
  const described = featureRoutes.map(({ endpoint }) => endpoint);
  const routes = [...serviceRoutes(described), ...featureRoutes];

  const http = await createHttpServer(services, options.webDir);
  http.addHook('onResponse', (_, reply, done) => {
    for (const feature of features) feature.onResponse?.(reply);
    done();
  });
  mountRoutes(http, routes, services, gate);
  for (const feature of features) feature.mount?.(http);
  const jobs = [housekeeping(db), ...features.flatMap((feature) => feature.workers ?? [])];
  const workers = withClockWatch(services, features, jobs);
  const scheduler = createScheduler(workers, services, runs);
  url = await listen(http, settings.HOST, settings.PORT);
  for (const feature of features) await feature.start?.();

  return {
    url,
    services,
    http,
    workers,
    scheduler,
    endpoints: routes.map(({ endpoint }) => endpoint),
    setupLink: async () =>
      (await needsSetup(db)) ? `${services.publicUrl()}/setup?token=${setupToken(keys)}` : null,
    async close() {
      const stopping = features.map(async (feature) => feature.stop?.());
      await Promise.all([http.close(), scheduler.stop(), ...stopping]);
      await sealAll(services).catch((error: unknown) =>
        services.log.error({ err: error }, 'the last events wait for the next start to be sealed'),
      );
      await db.destroy();
    },
  };
}
