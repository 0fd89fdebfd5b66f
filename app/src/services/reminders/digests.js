import { listUpcomingCases } from '../../database/agenda';
import { getUser } from '../../database/user';
import { formatCaseHeadline } from '../../utils/caseText';
import { addDays, getCourtTimestamp, getToday } from '../../utils/dates';
import { isNextDate } from '../../utils/effectiveNextHearing';
import { pickFields } from '../../utils/objects';
import { formatCount } from '../../utils/text';

// iOS keeps 64 scheduled notifications and Android 50.
const SCHEDULED_DAY_COUNT = 14;
const MAX_LIST_LENGTH = 35;
// The body of each digest that was scheduled or shown, by key. One that is recorded here and no longer scheduled has alerted the user.
const BODIES_STORAGE_KEY = 'digestBodies';

const loadBodies = async ({ settingsStorage }) => JSON.parse(await settingsStorage.get(BODIES_STORAGE_KEY)) ?? {};

const saveBodies = ({ settingsStorage }, bodies) => settingsStorage.set(BODIES_STORAGE_KEY, JSON.stringify(bodies));

export const clearDigestHistory = ({ settingsStorage }) => settingsStorage.remove(BODIES_STORAGE_KEY);

const getDigestKey = (date) => `digest:${date}`;

export const isDigest = ({ key, date }) => key === getDigestKey(date);

const formatCaseList = (cases) => {
  const lines = cases.map(formatCaseHeadline).sort();
  const omittedCount = lines.length - MAX_LIST_LENGTH;
  return (omittedCount > 0 ? [...lines.slice(0, MAX_LIST_LENGTH), `and ${omittedCount} more`] : lines).join('\n');
};

/** Returns the digest of `date`, with the key and text of the server's copy, or null when it would be empty. */
const buildDigest = (upcomingCases, date) => {
  const listCases = (day) => upcomingCases.filter((courtCase) => isNextDate(courtCase, day));
  const sections = [
    { heading: 'Today', cases: listCases(date) },
    { heading: 'Tomorrow', cases: listCases(addDays(date, 1)) },
  ].filter(({ cases }) => cases.length > 0);
  if (sections.length === 0) return null;
  return {
    key: getDigestKey(date),
    title: sections.map(({ heading, cases }) => `${formatCount(cases.length, 'case')} ${heading.toLowerCase()}`).join(', '),
    body: sections.map(({ heading, cases }) => `${heading}\n${formatCaseList(cases)}`).join('\n'),
    hasSound: true,
    date,
  };
};

const listDigests = async (database, today) => {
  const upcomingCases = await listUpcomingCases(database, { from: today, to: addDays(today, SCHEDULED_DAY_COUNT) });
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, index) => buildDigest(upcomingCases, addDays(today, index))).filter(Boolean);
};

/** Schedules the coming digests on the phone, so that they appear offline and with the app closed. */
export const scheduleDigests = async ({ database, device }) => {
  if ((await device.pushGateway.permission()) !== 'granted') return;
  const today = getToday();
  const todayKey = getDigestKey(today);
  const { digestTime } = await getUser(database);
  const digests = await listDigests(database, today);
  const scheduledKeys = await device.notifications.listScheduledKeys();
  const bodies = pickFields(await loadBodies(device), [todayKey]);
  const hasAlertedToday = todayKey in bodies && !scheduledKeys.includes(todayKey);

  // Today's digest stays scheduled after its time, because an inexact alarm can be late.
  for (const key of scheduledKeys.filter((scheduledKey) => !digests.some((digest) => digest.key === scheduledKey))) {
    await device.notifications.cancelScheduled(key);
    delete bodies[key];
  }
  for (const digest of digests) {
    const timestamp = getCourtTimestamp(digest.date, digestTime);
    if (timestamp <= Date.now() || (digest.key === todayKey && hasAlertedToday)) continue;
    await device.notifications.schedule(digest, timestamp);
    bodies[digest.key] = digest.body;
  }
  await saveBodies(device, bodies);
};

/** Shows the server's `digest` instead of the scheduled one. If that one came first, a different list replaces it without a sound. */
export const displayServerDigest = async (device, digest) => {
  const bodies = await loadBodies(device);
  const hasAlerted = digest.key in bodies && !(await device.notifications.listScheduledKeys()).includes(digest.key);
  if (hasAlerted && bodies[digest.key] === digest.body) return;
  await device.notifications.display({ ...digest, hasSound: !hasAlerted });
  await device.notifications.cancelScheduled(digest.key);
  await saveBodies(device, { ...bodies, [digest.key]: digest.body });
};
