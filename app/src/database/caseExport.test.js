import { createTestAccount } from '../../test/account';
import { buildAdjournment, buildCase } from '../../test/factories';
import { countExportCases, listExportCases } from './caseExport';

const WEEK = { dateField: 'nextHearing', from: '2027-01-11', to: '2027-01-17', query: '' };

/** `fieldsById` maps each case's id to its fields. */
const createDatabase = async (fieldsById) => {
  const cases = Object.entries(fieldsById).map(([id, fields], index) => buildCase({ id, cnr: `KAZZ0100000${index}2022`, ...fields }));
  return (await createTestAccount({ cases })).database;
};

const listIds = async (database, filter) => (await listExportCases(database, filter)).map(({ id }) => id);

it.each([
  ['both ends of the range', {}, ['monday', 'sunday']],
  ['everything after an open-ended start', { to: null }, ['monday', 'sunday', 'after']],
  ['everything before an open-ended end', { from: null }, ['before', 'monday', 'sunday']],
  ['cases without a date when there is no range', { from: null, to: null }, ['before', 'monday', 'sunday', 'after', 'undated', 'disposed']],
  ['only the cases that also match the text', { query: 'bank' }, ['sunday']],
])('includes %s', async (_, filterFields, expectedIds) => {
  const database = await createDatabase({
    disposed: { status: 'disposed' },
    undated: { nextHearing: null },
    after: { nextHearing: '2027-01-18', respondent: 'Nandi Bank' },
    sunday: { nextHearing: '2027-01-17', respondent: 'Nandi Bank' },
    monday: { nextHearing: '2027-01-11' },
    before: { nextHearing: '2027-01-10' },
  });

  expect(await listIds(database, { ...WEEK, ...filterFields })).toEqual(expectedIds);
});

it('filters by the advocate’s date, and by either date of a conflict', async () => {
  const adjournments = [buildAdjournment({ hearingDate: '2027-01-04', nextDate: '2027-01-12', replacedCourtDate: '2027-01-04' })];
  const database = await createDatabase({
    entered: { nextHearing: '2027-01-04', adjournments },
    conflict: { nextHearing: '2027-01-08', adjournments },
  });

  expect(await listIds(database, WEEK)).toEqual(['conflict', 'entered']);
});

it('includes a shared case unless the user owns the same CNR', async () => {
  const cnr = 'KAZZ010004482022';
  const database = await createDatabase({ own: { cnr }, duplicate: { cnr, role: 'advocate' }, shared: { role: 'advocate' } });

  expect(await listIds(database, WEEK)).toEqual(['own', 'shared']);
});

it('counts the cases filed in a range and those without a filing date', async () => {
  const database = await createDatabase({
    inside: { filingDate: '2022-06-14' },
    outside: { filingDate: '2023-01-01' },
    unknown: { filingDate: null },
  });

  const counts = await countExportCases(database, { dateField: 'filingDate', from: '2022-01-01', to: '2022-12-31', query: '' });

  expect(counts).toEqual({ caseCount: 1, missingFilingDateCount: 1 });
});
