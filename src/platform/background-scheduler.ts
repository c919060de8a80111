import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundScheduler } from './app-dependencies';

type BackgroundTask = () => Promise<void>;

/** The shortest interval that iOS and Android allow. */
const FETCH_INTERVAL_MINUTES = 15;

/** The system throttles an app that leaves a `taskId` unfinished. */
async function runTask(task: BackgroundTask, taskId: string): Promise<void> {
  try {
    await task();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

export const backgroundScheduler: BackgroundScheduler = {
  async scheduleTask(task) {
    // `configure` rejects on iOS while Background App Refresh is turned off.
    if ((await BackgroundFetch.status()) !== BackgroundFetch.STATUS_AVAILABLE) {
      return;
    }
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: FETCH_INTERVAL_MINUTES,
        enableHeadless: true,
        stopOnTerminate: false,
        startOnBoot: true,
      },
      taskId => runTask(task, taskId),
      taskId => BackgroundFetch.finish(taskId),
    );
  },
};

/** Android runs `task` instead of the scheduled one while the app has no activity. */
export function registerHeadlessTask(task: BackgroundTask): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
    } else {
      await runTask(task, taskId);
    }
  });
}
