import { createTestAccount, storeCases } from '../../../test/account';
import { buildAdjournment, buildCase } from '../../../test/factories';
import { createFakeDevice } from '../../../test/fakeDevice';
import { createFakePushGateway } from '../../../test/fakeReminders';
import { updateUser } from '../account';
import { displayServerDigest, scheduleDigests } from './digests';

const TODAY_KEY = 'digest:2027-01-11';
const TODAY_BODY = 'Today\nO.S. 448/2022 · Lakshmi Devi vs Suresh Kumar';
const SERVER_DIGEST = { key: TODAY_KEY, title: '1 case today', body: TODAY_BODY, hasSound: true, date: '2027-01-11' };

const setTime = (timestamp) => jest.spyOn(Date, 'now').mockReturnValue(Date.parse(timestamp));

const createScheduledAccount = async (cases = [buildCase({ nextHearing: '2027-01-11' })]) => {
  const device = createFakeDevice({ pushGateway: createFakePushGateway({ permission: 'granted' }) });
  const account = await createTestAccount({ cases, device });
  await scheduleDigests(account);
  return { account, device, ...device.notifications };
};

// 05:15 on 11 January in Asia/Kolkata.
beforeEach(() => setTime('2027-01-10T23:45:00Z'));

afterEach(() => jest.restoreAllMocks());

describe('scheduleDigests', () => {
  it('schedules the cases of today and tomorrow at the digest time in Asia/Kolkata', async () => {
    const tomorrowCase = buildCase({ id: 'case-2', caseNumber: '9', nextHearing: '2027-01-12' });

    const { scheduled } = await createScheduledAccount([buildCase({ nextHearing: '2027-01-11' }), tomorrowCase]);

    expect(scheduled.get(TODAY_KEY)).toEqual({
      ...SERVER_DIGEST,
      title: '1 case today, 1 case tomorrow',
      body: `${TODAY_BODY}\nTomorrow\nO.S. 9/2022 · Lakshmi Devi vs Suresh Kumar`,
      timestamp: Date.parse('2027-01-11T01:30:00Z'),
    });
  });

  it.each([
    ['a disposed case with a leftover date', { status: 'disposed', nextHearing: '2027-01-11' }, []],
    ['a date just beyond 14 days', { nextHearing: '2027-01-25' }, ['2027-01-24']],
    [
      'a conflict',
      { nextHearing: '2027-01-20', adjournments: [buildAdjournment({ nextDate: '2027-01-15' })] },
      ['2027-01-14', '2027-01-15', '2027-01-19', '2027-01-20'],
    ],
  ])('chooses the days for %s', async (_, fields, expectedDates) => {
    const { scheduled } = await createScheduledAccount([buildCase(fields)]);

    expect([...scheduled.values()].map(({ date }) => date)).toEqual(expectedDates);
  });

  it('moves the digests with the date', async () => {
    const { account, scheduled } = await createScheduledAccount();
    await storeCases(account, [buildCase({ nextHearing: '2027-01-20' })]);

    await scheduleDigests(account);

    expect([...scheduled.keys()]).toEqual(['digest:2027-01-19', 'digest:2027-01-20']);
  });

  it('keeps a digest whose alarm is late', async () => {
    const { account, scheduled } = await createScheduledAccount();
    setTime('2027-01-11T07:05:00+05:30');

    await scheduleDigests(account);

    expect([...scheduled.keys()]).toEqual([TODAY_KEY]);
  });

  it('does not repeat a delivered digest when the digest time moves later', async () => {
    const { account, scheduled } = await createScheduledAccount();
    scheduled.delete(TODAY_KEY);
    setTime('2027-01-11T08:00:00+05:30');
    await updateUser(account, { digestTime: '09:00' });

    await scheduleDigests(account);

    expect(scheduled.size).toBe(0);
  });
});

describe('displayServerDigest', () => {
  it('alerts instead of the scheduled digest when it arrives first', async () => {
    const { account, device, displayed, scheduled } = await createScheduledAccount();

    await displayServerDigest(device, SERVER_DIGEST);
    await scheduleDigests(account);

    expect([displayed, scheduled.size]).toEqual([[SERVER_DIGEST], 0]);
  });

  it('shows nothing after the scheduled digest with the same list', async () => {
    const { device, displayed, scheduled } = await createScheduledAccount();
    scheduled.delete(TODAY_KEY);

    await displayServerDigest(device, SERVER_DIGEST);

    expect(displayed).toEqual([]);
  });

  it('silently replaces a delivered digest with a different list', async () => {
    const { device, displayed, scheduled } = await createScheduledAccount();
    scheduled.delete(TODAY_KEY);

    await displayServerDigest(device, { ...SERVER_DIGEST, body: 'Today\nEX 61/2025' });

    expect(displayed).toEqual([{ ...SERVER_DIGEST, body: 'Today\nEX 61/2025', hasSound: false }]);
  });
});
