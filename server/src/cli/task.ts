import { adoptRows } from '../audit/adopt-rows';
import { checkInstallation } from '../backup/installation';
import { type Services, withDirectories } from '../organisations/directories';
import { withPlatform } from '../platform/services';

/** Runs a one-off task on the installation's data, whether or not its server is running. */
export function withServices<T>(task: (services: Services) => Promise<T>): Promise<T> {
  return withPlatform(process.env, async (platform) => {
    await checkInstallation(platform);
    await adoptRows(platform);
    return task(withDirectories(platform));
  });
}
