import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '../services/push';

const TASK_NAME = 'notify-missed-events';
// The shortest interval that Android's WorkManager accepts.
const MINIMUM_INTERVAL_MINUTES = 15;

export const deviceBackgroundTask: BackgroundTask = {
  defineTask(runTask) {
    defineTask(TASK_NAME, async () => {
      await runTask();
      return BackgroundTaskResult.Success;
    });
  },
  scheduleTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  cancelTask: () => unregisterTaskAsync(TASK_NAME),
};
