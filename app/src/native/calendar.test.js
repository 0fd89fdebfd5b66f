import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';
import { PermissionDeniedError } from '../utils/PermissionDeniedError';
import { calendar } from './calendar';

jest.mock('react-native-calendar-events', () => ({
  checkPermissions: jest.fn(),
  requestPermissions: jest.fn(),
  findCalendars: jest.fn(),
  saveCalendar: jest.fn(),
  removeCalendar: jest.fn(),
  fetchAllEvents: jest.fn(),
  saveEvent: jest.fn(),
}));

const APP_CALENDAR = { id: '7', title: 'Peshi', source: 'Peshi', allowsModifications: true };
const HEARING = { date: '2027-01-31', title: 'O.S. 448/2022', description: 'For evidence' };

const getSavedDetails = () => CalendarEvents.saveEvent.mock.calls[0][1];

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  CalendarEvents.checkPermissions.mockResolvedValue('authorized');
  CalendarEvents.findCalendars.mockResolvedValue([APP_CALENDAR]);
});

it('saves an Android event from one UTC midnight to the next', async () => {
  await calendar.saveEvent(HEARING);

  expect(getSavedDetails()).toStrictEqual({
    calendarId: '7',
    allDay: true,
    startDate: '2027-01-31T00:00:00.000Z',
    endDate: '2027-02-01T00:00:00.000Z',
    timeZone: 'UTC',
    endTimeZone: 'UTC',
    description: 'For evidence',
  });
});

it('saves an iOS event within the local day', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await calendar.saveEvent(HEARING);

  expect(getSavedDetails()).toStrictEqual({
    calendarId: '7',
    allDay: true,
    startDate: new Date(2027, 0, 31).toISOString(),
    endDate: new Date(2027, 0, 31, 23, 59, 59).toISOString(),
    notes: 'For evidence',
  });
});

it.each([
  ['android', { startDate: '2027-01-31T00:00:00.000Z', description: 'For evidence' }],
  ['ios', { startDate: new Date(2027, 0, 31).toISOString(), notes: 'For evidence' }],
])('lists an event once, on its own day, on %s', async (platform, nativeFields) => {
  jest.replaceProperty(Platform, 'OS', platform);
  CalendarEvents.fetchAllEvents.mockResolvedValue([{ id: '12', title: 'O.S. 448/2022', ...nativeFields }]);

  const events = await calendar.listEvents();

  expect(events).toEqual([{ id: '12', ...HEARING }]);
});

it('updates the event whose id is given', async () => {
  await calendar.saveEvent({ ...HEARING, id: '12' });

  expect(getSavedDetails().id).toBe('12');
});

it('creates one calendar for concurrent first saves', async () => {
  CalendarEvents.findCalendars.mockResolvedValue([]);

  await Promise.all([calendar.saveEvent(HEARING), calendar.saveEvent(HEARING)]);

  expect(CalendarEvents.saveCalendar).toHaveBeenCalledTimes(1);
});

it('lists no events of other calendars before its own exists', async () => {
  CalendarEvents.findCalendars.mockResolvedValue([{ ...APP_CALENDAR, title: 'Family' }]);
  CalendarEvents.fetchAllEvents.mockResolvedValue([{ id: '1', title: 'Birthday', startDate: '2027-01-31T00:00:00.000Z' }]);

  await expect(calendar.listEvents()).resolves.toEqual([]);
});

it("does not remove a calendar of the same title from the user's Android account", async () => {
  CalendarEvents.findCalendars.mockResolvedValue([{ ...APP_CALENDAR, id: '2', source: 'advocate@example.com' }, APP_CALENDAR]);

  await calendar.removeCalendar();

  expect(CalendarEvents.removeCalendar.mock.calls).toEqual([['7']]);
});

it('rejects when the user denies the permission', async () => {
  CalendarEvents.requestPermissions.mockResolvedValue('denied');

  await expect(calendar.requestPermission()).rejects.toThrow(PermissionDeniedError);
});

it('rejects a save after the permission is revoked', async () => {
  CalendarEvents.checkPermissions.mockResolvedValue('restricted');

  await expect(calendar.saveEvent(HEARING)).rejects.toThrow(PermissionDeniedError);
});
