import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask, type TaskManagerTaskBody } from 'expo-task-manager';

import { deviceBackgroundTask } from './deviceBackgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

it('runs the defined task when the system executes it', async () => {
  const runTask = jest.fn();
  deviceBackgroundTask.defineTask(runTask);

  await jest.mocked(defineTask).mock.lastCall?.[1]({} as TaskManagerTaskBody);

  expect(runTask).toHaveBeenCalledTimes(1);
});

it('schedules the task with a 15-minute interval', async () => {
  await deviceBackgroundTask.scheduleTask();

  expect(registerTaskAsync).toHaveBeenCalledWith('notify-missed-events', { minimumInterval: 15 });
});

it('cancels the scheduled task', async () => {
  await deviceBackgroundTask.cancelTask();

  expect(unregisterTaskAsync).toHaveBeenCalledWith('notify-missed-events');
});
