import { CLI } from '../scripts/lib/build.js';
import { createDailyBackup } from '../server/src/backup/daily';
import { switchLanguage } from './support/app-storage';
import { expect, test } from './support/fixtures';
import { showScreen } from './support/screens';

test.use({
  serverOptions: { command: [CLI], env: { DISK_WARNING_MB: '1e12', BACKUPS_KEPT: '7' } },
});

test("the operator's alert leads to the problem and the last backup", async ({
  open,
  plant,
  server,
}) => {
  await createDailyBackup(server.services);
  await server.sweep();
  await server.sweep();
  const page = await open(plant.admin, '/inbox');
  await page.getByText('Server problem').click();

  await expect(page.getByTestId('server-problem')).toContainText('Free some space soon');
  await expect(page.getByTestId('last-backup')).toContainText('2027-03-10 09:0');
  await expect(page.getByTestId('backup-warning')).toContainText('Set BACKUP_DIR');
  await showScreen(page, 'server-status');
  await switchLanguage(page, 'zh');
  await expect(page.getByTestId('server-problem')).toContainText('磁盘剩余');
  await showScreen(page, 'server-status-zh');
});
