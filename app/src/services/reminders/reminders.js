import { AppState } from 'react-native';
import { resolveCaseId } from '../../database/cases';
import { getUser } from '../../database/user';
import { createLiveConnection } from '../../sync/liveConnection';
import { createTaskQueue } from '../../utils/taskQueue';
import { refreshCase } from '../cases';
import { invalidateCalendarCache, syncCalendar } from './calendarSync';
import { scheduleDigests } from './digests';
import { hideCaseBanners, receivePushes, updatePushToken } from './pushes';

const LOCAL_TASKS = [scheduleDigests, syncCalendar];
const ALL_TASKS = [...LOCAL_TASKS, updatePushToken, receivePushes];

const runnersByAccount = new WeakMap();

const getRunner = (account) => {
  if (!runnersByAccount.has(account)) {
    const controller = new AbortController();
    const createQueue = () => createTaskQueue((task) => (controller.signal.aborted ? undefined : task(account, controller.signal)));
    // The calendar has its own queue, because its first sync can write a thousand events.
    runnersByAccount.set(account, { controller, calendarQueue: createQueue(), notificationQueue: createQueue() });
  }
  return runnersByAccount.get(account);
};

const runTask = (account, task) => {
  const { calendarQueue, notificationQueue } = getRunner(account);
  return (task === syncCalendar ? calendarQueue : notificationQueue).enqueue(task);
};

/** Never rejects: the next trigger repeats a task that failed. */
const runTasks = (account, tasks) => {
  const logFailure = (error) => {
    if (!error.isNetworkError && !getRunner(account).controller.signal.aborted) console.warn('reminder task failed', error);
  };
  return Promise.all(tasks.map((task) => runTask(account, task).catch(logFailure)));
};

/** Updates the calendar, the scheduled digests and the push token, and shows missed pushes. */
export const refreshReminders = (account) => runTasks(account, ALL_TASKS);

/** Rejects when the calendar cannot be written. */
export const refreshCalendar = (account) => runTask(account, syncCalendar);

/** `refreshCase` for a user who is waiting for its result, which the banner of the push that it causes would cover. */
export const refreshCaseWithoutBanner = async (account, { caseId, pageHtml }) => {
  const restoreBanners = hideCaseBanners(await resolveCaseId(account.database, caseId));
  try {
    return await refreshCase(account, { caseId, pageHtml });
  } finally {
    runTasks(account, [receivePushes]).then(restoreBanners);
  }
};

export const waitForReminders = (account) => {
  const { calendarQueue, notificationQueue } = getRunner(account);
  return Promise.all([calendarQueue.waitUntilIdle(), notificationQueue.waitUntilIdle()]);
};

const subscribeToSettings = (database, listener) => {
  let previousSettings;
  const compareSettings = async () => {
    const { digestTime, calendarSync } = await getUser(database);
    const settings = JSON.stringify([digestTime, calendarSync]);
    if (settings !== previousSettings) listener();
    previousSettings = settings;
  };
  return database.subscribe(['sync_state', 'outbox'], () => compareSettings().catch(console.warn));
};

const handleLiveEvent = (account, event) => {
  // After "unauthorized", the 401 that the sync receives ends the session.
  if (['ready', 'changed', 'unauthorized'].includes(event)) account.sync.requestSync();
  if (event === 'ready') runTasks(account, [updatePushToken, receivePushes]);
  if (event === 'push') runTasks(account, [receivePushes]);
};

export const stopReminders = (account) => getRunner(account).controller.abort();

/** Starts live updates, and keeps the pushes, the digests and the calendar current. Returns the function that stops them. */
export const startReminders = (account) => {
  const { database, device, sync } = account;
  const connection = createLiveConnection(account, (event) => handleLiveEvent(account, event));
  let isOnline = false;

  const resumeUpdates = () => {
    if (isOnline) connection.connect();
    else connection.disconnect();
    invalidateCalendarCache(account);
    runTasks(account, isOnline ? ALL_TASKS : LOCAL_TASKS);
  };

  const appStateSubscription = AppState.addEventListener('change', (appState) => appState === 'active' && resumeUpdates());
  const unsubscribers = [
    device.network.subscribe((value) => {
      isOnline = value;
      resumeUpdates();
    }),
    device.pushGateway.onMessage(() => sync.requestSync()),
    database.subscribe(['cases'], () => runTasks(account, LOCAL_TASKS)),
    subscribeToSettings(database, () => runTasks(account, LOCAL_TASKS)),
  ];

  getRunner(account).controller.signal.addEventListener('abort', () => {
    appStateSubscription.remove();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    connection.disconnect();
  });
  return () => stopReminders(account);
};
