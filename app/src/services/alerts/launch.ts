import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { log } from '@/lib/runtime/logging';
import { restoreSession, useSession } from '@/stores/session';

import { catchUp } from './present';
import { watchNotifications } from './taps';

const TASK = 'catch-up-on-alerts';
// The shortest that a phone allows. It may wait much longer.
const MINUTES_BETWEEN = 15;

TaskManager.defineTask(TASK, async () => {
  try {
    if (useSession.getState().status === 'loading') await restoreSession();
    if (useSession.getState().status === 'signed-in') await catchUp();
    return BackgroundTask.BackgroundTaskResult.Success;
  } catch {
    return BackgroundTask.BackgroundTaskResult.Failed;
  }
});

BackgroundTask.registerTaskAsync(TASK, { minimumInterval: MINUTES_BETWEEN }).catch(() =>
  log.warn('Alerts cannot be fetched in the background'),
);

watchNotifications();
