import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK_NAME = "refresh-alerts";
const INTERVAL_MINUTES = 12 * 60;

/** Call at module scope: the system unregisters a task that fires while it is undefined. */
export function runTwiceADay(work: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  // Where the system refuses, alerts are still renewed each time the app opens.
  registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }).catch(() => {});
}
