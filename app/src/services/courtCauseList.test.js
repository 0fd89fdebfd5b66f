import { createTestAccount } from '../../test/account';
import { buildCauseList, buildCourtSelection } from '../../test/causeLists';
import { buildCase } from '../../test/factories';
import { listRecentCourts } from '../database/recentCourts';
import { formatCaseNumber } from '../utils/caseText';
import { fetchCourtCauseList, readPortalCauseList } from './courtCauseList';

const readRow = async (rowFields, cases = []) => {
  const account = await createTestAccount({ cases });
  account.fakeApi.setResponse('POST /cause-lists', { data: buildCauseList([rowFields]) });
  return (await readPortalCauseList(account, { pageHtml: '<table></table>' })).rows[0];
};

const fetchCourtLists = async (account, courtNumbers) => {
  account.fakeApi.setResponse('POST /cause-lists', { data: buildCauseList([]) });
  for (const number of courtNumbers) await fetchCourtCauseList(account, { selection: buildCourtSelection(String(number)), date: '2027-01-11' });
};

const listRecentCourtNumbers = async ({ database }) => (await listRecentCourts(database)).map(({ court }) => Number(court.number));

it.each([
  ['the same CNR', {}, {}, 'Your case'],
  ['the CNR of a shared case', {}, { role: 'advocate' }, 'Shared with you'],
  ['the same number and no CNR', { cnr: null, caseNumber: 'OS/0448/2022' }, {}, 'May be yours'],
  ['the number of a manual case', {}, { cnr: null }, 'May be yours'],
  ['the same number and another CNR', { cnr: 'KAZZ020004482022' }, {}, undefined],
  ['another type, when neither has a CNR', { cnr: null, caseNumber: 'R.A./448/2022' }, { cnr: null }, undefined],
])('labels a row with %s', async (_, rowFields, caseFields, expectedLabel) => {
  const row = await readRow(rowFields, [buildCase(caseFields)]);

  expect(row.match?.label).toBe(expectedLabel);
});

it('prefers the user’s own case to a shared copy', async () => {
  const row = await readRow({}, [buildCase({ id: 'a-shared', role: 'advocate' }), buildCase({ id: 'b-own' })]);

  expect(row.match.caseId).toBe('b-own');
});

it.each([
  ['EXE R/626/2025', 'EXE R 626/2025'],
  ['Misc/Arb./7/2024', 'Misc/Arb. 7/2024'],
  ['IA 3 in OS 12', 'IA 3 in OS 12'],
])('formats the court’s number %s as %s', async (caseNumber, expectedText) => {
  expect(formatCaseNumber(await readRow({ caseNumber }))).toBe(expectedText);
});

it('remembers each court once, the latest first', async () => {
  const account = await createTestAccount();

  await fetchCourtLists(account, [1, 2, 3, 1]);

  expect(await listRecentCourtNumbers(account)).toEqual([1, 3, 2]);
});

it('forgets the oldest of thirteen courts', async () => {
  const account = await createTestAccount();

  await fetchCourtLists(account, [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13]);

  expect(await listRecentCourtNumbers(account)).toEqual([13, 12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2]);
});
