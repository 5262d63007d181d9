import { type Services, withDirectories } from '../organisations/directories';
import { openPlatform } from '../platform/services';

/** Runs a one-off task on the installation's data, whether or not its server is running. */
export async function withServices<T>(task: (services: Services) => Promise<T>): Promise<T> {
  const services = withDirectories(await openPlatform({ env: process.env }));
  try {
    return await task(services);
  } finally {
    await services.db.destroy();
  }
}
