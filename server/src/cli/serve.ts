import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { describeProblem } from '@safety/domain/monitoring/problems';

import { launchServer, type RunningServer, type ServerOptions } from '../app';
import { lostUpTo } from '../backup/progress';
import { lockDataFolder } from '../platform/data-folder';
import { coreSettings, readSettings } from '../platform/settings';
import { notConnected } from './not-connected';

const DRAIN_MS = 20_000;

/** A server that runs its jobs, and drains its requests on a stop signal. */
export async function runServer(
  webUrl: URL,
  options: ServerOptions,
  beforeExit?: () => Promise<void>,
): Promise<RunningServer> {
  const webDir = existsSync(webUrl) ? fileURLToPath(webUrl) : undefined;
  if (!webDir) console.error('The web app has not been built, so only the API is served.');
  const settings = readSettings(coreSettings, options.env);
  if (!settings.DATABASE_URL) process.on('exit', lockDataFolder(settings));
  const server = await launchServer({ ...options, webDir });
  let stopping: Promise<void> | undefined;

  async function stop(): Promise<void> {
    setTimeout(() => server.http.server.closeAllConnections(), DRAIN_MS);
    await beforeExit?.();
    await server.close();
    process.exit(0);
  }

  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (stopping ??= stop()));
  return server;
}

export async function serve(webUrl: URL): Promise<void> {
  const command = [...process.execArgv, ...process.argv.slice(1, 2)];
  const server = await runServer(webUrl, { env: process.env, command });
  const lost = await lostUpTo(server.services.db);
  if (lost) console.error(describeProblem({ kind: 'database_behind', detail: lost }).en);
  server.scheduler.startTimers();
  const setupLink = await server.setupLink();
  console.log(`Workplace Safety is running at ${server.services.publicUrl()}`);
  process.stdout.write(await notConnected(server.services));
  if (setupLink) {
    console.log(
      `\nSet up your organisation (this link works once) / 请打开此链接完成初始化:\n\n  ${setupLink}\n`,
    );
  }
}
