import { listUpcomingCases } from '../../database/agenda';
import { getUser } from '../../database/user';
import { formatCaseHeadline, formatCourt } from '../../utils/caseText';
import { addDays, getToday } from '../../utils/dates';
import { getUpcomingDate } from '../../utils/effectiveNextHearing';
import { joinParts } from '../../utils/text';

// Within the years that `calendar.listEvents` covers. An event that it cannot list would be created again on every run.
const MAX_DAYS_AHEAD = 8 * 365;

// By account, the JSON of the events that the last complete run left in the calendar. Most changes to a case, such as a note,
// change no event, and need not read a thousand of them from the phone.
const syncedEventsCache = new WeakMap();

/** Makes the next run read the calendar, which the user can edit while the app is in the background. */
export const invalidateCalendarCache = (account) => syncedEventsCache.delete(account);

const buildEvent = (courtCase, today) => {
  const { nextPurpose, lastBusiness, conflictingNextHearing } = courtCase;
  const lines = [
    conflictingNextHearing && 'Date to be confirmed',
    formatCourt(courtCase),
    nextPurpose && `Stage: ${nextPurpose}`,
    lastBusiness && `Last business: ${lastBusiness}`,
  ];
  return { date: getUpcomingDate(courtCase, today), title: formatCaseHeadline(courtCase), description: joinParts(lines, '\n') };
};

/** Removes the first of `events` that has the `fieldNames` of `expectedEvent`, and returns it. */
const takeMatchingEvent = (events, expectedEvent, fieldNames) => {
  const index = events.findIndex((event) => fieldNames.every((name) => event[name] === expectedEvent[name]));
  return index === -1 ? undefined : events.splice(index, 1)[0];
};

// Events are matched by content instead of by stored ids, so that a reinstall or an interrupted run makes no duplicates.
const diffEvents = (existingEvents, expectedEvents) => {
  const unmatchedEvents = [...existingEvents];
  const eventsToSave = expectedEvents
    .filter((event) => !takeMatchingEvent(unmatchedEvents, event, ['date', 'title', 'description']))
    .map((event) => ({ ...event, id: takeMatchingEvent(unmatchedEvents, event, ['title'])?.id }));
  return { eventsToSave, eventsToRemove: unmatchedEvents };
};

const writeEvents = async (calendar, expectedEvents, signal) => {
  const { eventsToSave, eventsToRemove } = diffEvents(await calendar.listEvents(), expectedEvents);
  for (const event of eventsToSave) {
    if (signal.aborted) return;
    await calendar.saveEvent(event);
  }
  for (const { id } of eventsToRemove) await calendar.removeEvent(id);
};

/** Makes the app's calendar hold one all-day event for each next date, or removes the calendar when calendar sync is off. */
export const syncCalendar = async (account, signal) => {
  const { database, device } = account;
  const { calendar } = device;
  if (!(await calendar.hasPermission())) return;
  if (!(await getUser(database)).calendarSync) {
    invalidateCalendarCache(account);
    await calendar.removeCalendar();
    return;
  }
  const today = getToday();
  const cases = await listUpcomingCases(database, { from: today, to: addDays(today, MAX_DAYS_AHEAD) });
  const expectedEvents = cases.map((courtCase) => buildEvent(courtCase, today));
  const expectedJson = JSON.stringify(expectedEvents);
  if (expectedJson === syncedEventsCache.get(account)) return;
  invalidateCalendarCache(account);
  await writeEvents(calendar, expectedEvents, signal);
  if (!signal.aborted) syncedEventsCache.set(account, expectedJson);
};

export const removeCalendar = async ({ device: { calendar } }) => {
  if (await calendar.hasPermission()) await calendar.removeCalendar();
};
