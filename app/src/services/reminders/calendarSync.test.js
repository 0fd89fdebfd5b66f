import { createTestAccount, storeCases } from '../../../test/account';
import { buildAdjournment, buildCase, buildUser } from '../../../test/factories';
import { createFakeDevice } from '../../../test/fakeDevice';
import { createFakeCalendar } from '../../../test/fakeReminders';
import { updateUser } from '../account';
import { deleteCase } from '../cases';
import { saveNote } from '../notes';
import { invalidateCalendarCache, syncCalendar } from './calendarSync';

const syncAndListEvents = async (account) => {
  await syncCalendar(account, new AbortController().signal);
  return account.device.calendar.listEvents();
};

const createAccount = (cases, calendar = createFakeCalendar({ hasPermission: true })) =>
  createTestAccount({ cases, user: buildUser({ calendarSync: true }), device: createFakeDevice({ calendar }) });

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-11T10:00:00+05:30')));

afterEach(() => jest.restoreAllMocks());

it('creates an event with the case number, the parties and the last business', async () => {
  const account = await createAccount([buildCase({ nextHearing: '2027-01-11', lastBusiness: 'PW1 examined.' })]);

  expect(await syncAndListEvents(account)).toEqual([
    {
      id: 'event-1',
      date: '2027-01-11',
      title: 'O.S. 448/2022 · Lakshmi Devi vs Suresh Kumar',
      description: 'Principal Civil Judge, Devagiri\nStage: Evidence\nLast business: PW1 examined.',
    },
  ]);
});

it.each([
  ['a disposed case with a leftover date', [buildCase({ status: 'disposed', nextHearing: '2027-02-01' })], []],
  ['a past date', [buildCase({ nextHearing: '2027-01-10' })], []],
  ['a date beyond the listed years', [buildCase({ nextHearing: '2072-01-10' })], []],
  ['a conflict', [buildCase({ nextHearing: '2027-03-01', adjournments: [buildAdjournment({ nextDate: '2027-02-15' })] })], ['2027-02-15']],
  ['a case both owned and shared', [buildCase(), buildCase({ id: 'case-2', role: 'advocate' })], ['2027-01-11']],
  ['two cases with one title', [buildCase(), buildCase({ id: 'case-2', cnr: 'KAZZ020004482022' })], ['2027-01-11', '2027-01-11']],
])('chooses the dates for %s', async (_, cases, expectedDates) => {
  const events = await syncAndListEvents(await createAccount(cases));

  expect(events.map(({ date }) => date)).toEqual(expectedDates);
});

it('moves the same event to the new date', async () => {
  const account = await createAccount([buildCase()]);
  await syncAndListEvents(account);

  await storeCases(account, [buildCase({ nextHearing: '2027-02-15' })]);

  expect(await syncAndListEvents(account)).toMatchObject([{ id: 'event-1', date: '2027-02-15' }]);
});

it.each([
  ['deletion', (account) => deleteCase(account, { caseId: 'case-1' })],
  ['disposal', (account) => storeCases(account, [buildCase({ status: 'disposed' })])],
  ['switch-off', (account) => updateUser(account, { calendarSync: false })],
])('removes the event on %s', async (_, applyChange) => {
  const account = await createAccount([buildCase()]);
  await syncAndListEvents(account);

  await applyChange(account);

  expect(await syncAndListEvents(account)).toEqual([]);
});

it('writes nothing after a reinstall', async () => {
  const calendar = createFakeCalendar({ hasPermission: true });
  await syncAndListEvents(await createAccount([buildCase()], calendar));
  const saveEvent = jest.spyOn(calendar, 'saveEvent');

  const events = await syncAndListEvents(await createAccount([buildCase()], calendar));

  expect(saveEvent).not.toHaveBeenCalled();
  expect(events).toHaveLength(1);
});

it('does not read the calendar after an edit that changes no event', async () => {
  const account = await createAccount([buildCase()]);
  await syncAndListEvents(account);
  await saveNote(account, { caseId: 'case-1', hearingDate: '2027-01-11', text: 'Bring the deed' });
  const listEvents = jest.spyOn(account.device.calendar, 'listEvents');

  await syncCalendar(account, new AbortController().signal);

  expect(listEvents).not.toHaveBeenCalled();
});

it('restores an event that the user deleted, once the cache is invalidated', async () => {
  const account = await createAccount([buildCase()]);
  await syncAndListEvents(account);
  await account.device.calendar.removeEvent('event-1');

  invalidateCalendarCache(account);

  expect(await syncAndListEvents(account)).toMatchObject([{ date: '2027-01-11' }]);
});

it('writes the same events again when calendar sync is switched back on', async () => {
  const account = await createAccount([buildCase()]);
  await syncAndListEvents(account);
  await updateUser(account, { calendarSync: false });
  await syncAndListEvents(account);

  await updateUser(account, { calendarSync: true });

  expect(await syncAndListEvents(account)).toMatchObject([{ date: '2027-01-11' }]);
});

it('marks the event of a conflict as unconfirmed', async () => {
  const account = await createAccount([buildCase({ nextHearing: '2027-03-01', adjournments: [buildAdjournment({ nextDate: '2027-02-15' })] })]);

  const [event] = await syncAndListEvents(account);

  expect(event.description).toMatch(/^Date to be confirmed\n/);
});
