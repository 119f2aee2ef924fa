import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'refresh-scores';
const MIN_INTERVAL_MINUTES = 180;

/** Asks the system to run `task` every few hours. Call it from the entry module, which a headless launch evaluates. */
export async function registerBackgroundTask(task: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, () =>
    task().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  await registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
}
