import dayjs from 'dayjs';
import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';
import { lightTheme } from '../theme';
import { addDays } from '../utils/dates';
import { PermissionDeniedError } from '../utils/PermissionDeniedError';

const CALENDAR_TITLE = 'Peshi';
const CALENDAR_OPTIONS = {
  title: CALENDAR_TITLE,
  name: CALENDAR_TITLE,
  color: lightTheme.colors.primary,
  entityType: 'event',
  accessLevel: 'owner',
  ownerAccount: CALENDAR_TITLE,
  source: { name: CALENDAR_TITLE, isLocalAccount: true },
};
// Years from now. EventKit silently shortens a query to its first four years, so the range is read in parts.
const LISTED_YEAR_RANGES = [
  [-3, 0],
  [0, 3],
  [3, 6],
  [6, 9],
];

const assertAuthorized = (status) => {
  if (status !== 'authorized') throw new PermissionDeniedError('calendar');
};

const findCalendarId = async () => {
  assertAuthorized(await CalendarEvents.checkPermissions());
  const calendars = await CalendarEvents.findCalendars();
  // On Android the account name tells the app's calendar from one that the user gave the same title. iOS has no such mark.
  const isAppCalendar = ({ title, source, allowsModifications }) =>
    title === CALENDAR_TITLE && allowsModifications && (Platform.OS === 'ios' || source === CALENDAR_TITLE);
  return calendars.find(isAppCalendar)?.id;
};

let pendingCalendarId = null;

/** Concurrent calls share one lookup, so that they cannot each create a calendar. */
const getOrCreateCalendarId = () => {
  pendingCalendarId ??= findCalendarId()
    .then((calendarId) => calendarId ?? CalendarEvents.saveCalendar(CALENDAR_OPTIONS))
    .finally(() => {
      pendingCalendarId = null;
    });
  return pendingCalendarId;
};

// An all-day event runs from one UTC midnight to the next on Android, and lies within the local day on iOS.
const buildEventDetails = (date, description) =>
  Platform.OS === 'android'
    ? { startDate: `${date}T00:00:00.000Z`, endDate: `${addDays(date, 1)}T00:00:00.000Z`, timeZone: 'UTC', endTimeZone: 'UTC', description }
    : { startDate: dayjs(date).toISOString(), endDate: dayjs(`${date}T23:59:59`).toISOString(), notes: description };

const parseEvent = ({ id, title, startDate, description, notes }) =>
  Platform.OS === 'android'
    ? { id, title, date: startDate.split('T')[0], description: description ?? '' }
    : { id, title, date: dayjs(startDate).format('YYYY-MM-DD'), description: notes };

/** All-day events in the app's own calendar, which the first save creates. */
export const calendar = {
  hasPermission: async () => (await CalendarEvents.checkPermissions()) === 'authorized',

  requestPermission: async () => assertAuthorized(await CalendarEvents.requestPermissions()),

  listEvents: async () => {
    const calendarId = await findCalendarId();
    if (!calendarId) return [];
    const now = dayjs();
    const fetchRange = ([startYear, endYear]) =>
      CalendarEvents.fetchAllEvents(now.add(startYear, 'year').toISOString(), now.add(endYear, 'year').toISOString(), [calendarId]);
    const events = (await Promise.all(LISTED_YEAR_RANGES.map(fetchRange))).flat();
    // An event on the boundary of two ranges is in both.
    return [...new Map(events.map((event) => [event.id, parseEvent(event)])).values()];
  },

  /** Updates the listed event `id`, or creates one when `id` is absent, and returns its id. */
  saveEvent: async ({ id, date, title, description }) => {
    const details = { ...buildEventDetails(date, description), allDay: true, calendarId: await getOrCreateCalendarId() };
    // Android treats any `id` key as an update, whatever its value.
    return CalendarEvents.saveEvent(title, id ? { ...details, id } : details);
  },

  removeEvent: async (id) => {
    assertAuthorized(await CalendarEvents.checkPermissions());
    await CalendarEvents.removeEvent(id);
  },

  removeCalendar: async () => {
    const calendarId = await findCalendarId();
    if (calendarId) await CalendarEvents.removeCalendar(calendarId);
  },
};
