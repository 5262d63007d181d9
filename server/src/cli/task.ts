import { adoptRows } from '../audit/adopt-rows';
import { checkInstallation } from '../backup/installation';
import { LISTENERS } from '../listeners';
import { type Services, withDirectories } from '../organisations/directories';
import { openPlatform, type Platform } from '../platform/services';
import type { Environment } from '../platform/settings';

export async function withPlatform<T>(
  env: Environment,
  task: (platform: Platform) => Promise<T>,
): Promise<T> {
  const platform = await openPlatform({ env, listeners: LISTENERS });
  return task(platform).finally(() => platform.db.destroy());
}

/** Runs a one-off task on the installation's data, whether or not its server is running. */
export function withServices<T>(task: (services: Services) => Promise<T>): Promise<T> {
  return withPlatform(process.env, async (platform) => {
    await checkInstallation(platform);
    await adoptRows(platform);
    return task(withDirectories(platform));
  });
}
