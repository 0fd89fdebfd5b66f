import BackgroundFetch from 'react-native-background-fetch';

const OPTIONS = {
  minimumFetchInterval: 15,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
};

const finishTask = (taskId) => BackgroundFetch.finish(taskId);

const runTask = async (task, taskId) => {
  await task().catch((error) => console.warn('background task failed', error));
  finishTask(taskId);
};

/** Runs `task()` at each background fetch. It rejects when the user has switched off Background App Refresh. */
export const startBackgroundFetch = (task) => BackgroundFetch.configure(OPTIONS, (taskId) => runTask(task, taskId), finishTask);

/** Runs `task()` at each background fetch after the Android app has been closed. Call it when the bundle loads. */
export const registerHeadlessFetch = (task) =>
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => (timeout ? finishTask(taskId) : runTask(task, taskId)));
