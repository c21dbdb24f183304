import { delay } from "es-toolkit/promise";
import { AppRegistry } from "react-native";

/** Started by BackgroundTaskWorker.kt on a watch message or a time zone change. */
const HEADLESS_TASK_KEY = "BackgroundTask";
const RUN_DURATION_MS = 20_000;

/**
 * The services store, acknowledge, back up and reschedule on their own. While this task is pending,
 * Android keeps the process and its timers running for them. iOS never starts it.
 */
export function registerBackgroundTask(loaded: Promise<void>): void {
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => async () => {
    await loaded;
    await delay(RUN_DURATION_MS);
  });
}
