import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'headgate.notifications';
/** The shortest interval that Android allows. Both systems may wait much longer. */
const MIN_INTERVAL_MINUTES = 15;

/** Must be called from the entry point's top level: the system starts the task without mounting the app. */
export function registerNotificationTask(runTask: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, () =>
    runTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
}
