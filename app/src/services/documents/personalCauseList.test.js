import { createTestAccount } from '../../../test/account';
import { buildAdjournment, buildCase, buildHearing } from '../../../test/factories';
import { getHtmlText, listTableRows } from '../../../test/readHtml';
import { buildPersonalCauseListPdf, buildPersonalCauseListText, getPersonalCauseList } from './personalCauseList';

const loadCauseList = async (cases, date = '2027-01-11') => getPersonalCauseList((await createTestAccount({ cases })).database, { date });

const listPdfRows = (causeList) => listTableRows(buildPersonalCauseListPdf(causeList, 'Meera Rao').html);

it('has the paper diary’s columns, with the next date blank', async () => {
  const causeList = await loadCauseList([buildCase({ officeFileNumber: '1065', hearings: [buildHearing()] })]);

  expect(listPdfRows(causeList)).toEqual([
    ['No.', 'File no.', 'Previous date', 'Court', 'Case no.', 'Parties', 'Stage', 'Next date'],
    ['1', '1065', '24 Nov 2026', 'Principal Civil Judge, Devagiri', 'O.S. 448/2022', 'Lakshmi Devi vs Suresh Kumar', 'Evidence', ''],
  ]);
});

it('keeps the day’s previous date and stage after the court records that hearing', async () => {
  const hearings = [buildHearing(), buildHearing({ id: 'hearing-2', date: '2027-01-11', purpose: 'Arguments', nextDate: '2027-02-15' })];

  const { entries } = await loadCauseList([buildCase({ hearings, lastHearingDate: '2027-01-11', nextHearing: '2027-02-15', stage: 'Arguments' })]);

  expect(entries).toMatchObject([{ previousDate: '2026-11-24', listedFor: 'Evidence' }]);
});

it('marks the later of two conflicting dates, and does not call the earlier one previous', async () => {
  const courtCase = buildCase({ nextHearing: '2027-02-20', adjournments: [buildAdjournment({ nextDate: '2027-02-15' })] });

  const [, row] = listPdfRows(await loadCauseList([courtCase], '2027-02-20'));

  expect([row[2], row[6]]).toEqual(['11 Jan 2027', 'Evidence Date to be confirmed']);
});

it('names the owner of a shared case', async () => {
  const [, row] = listPdfRows(await loadCauseList([buildCase({ role: 'advocate', ownerName: 'Arjun Nair' })]));

  expect(row[5]).toBe('Lakshmi Devi vs Suresh Kumar Shared by Arjun Nair');
});

it('escapes a stage that it breaks at a slash', async () => {
  const { html } = buildPersonalCauseListPdf(await loadCauseList([buildCase({ stage: '<i>Notice</i>' })]), 'Meera Rao');

  expect(html).toContain('&lt;i&gt;Notice&lt;/<wbr />i&gt;');
});

it('gives the oldest and the newest court check', async () => {
  const causeList = await loadCauseList([
    buildCase({ lastSyncedAt: '2027-01-10T23:40:00.000Z' }),
    buildCase({ id: 'case-2', cnr: 'KAZZ010004492022', lastSyncedAt: '2027-01-07T10:00:00.000Z' }),
  ]);

  const { html } = buildPersonalCauseListPdf(causeList, 'Meera Rao');

  expect(getHtmlText(html)).toContain('Last checked with eCourts between 7 Jan 2027, 3:30 pm and 11 Jan 2027, 5:10 am.');
});

it('does not count an import as a court check', async () => {
  const causeList = await loadCauseList([
    buildCase({ lastSyncedAt: '2027-01-10T23:40:00.000Z', isImportOnly: true }),
    buildCase({ id: 'case-2', cnr: 'KAZZ010004492022', lastSyncedAt: '2027-01-07T10:00:00.000Z' }),
  ]);

  const { html } = buildPersonalCauseListPdf(causeList, 'Meera Rao');

  expect(getHtmlText(html)).toContain('Last checked with eCourts on 7 Jan 2027, 3:30 pm. 1 imported case not checked yet.');
});

it('groups the text by court', async () => {
  const causeList = await loadCauseList([
    buildCase({ officeFileNumber: '1065' }),
    buildCase({ id: 'case-2', cnr: 'KAZZ010004492022', caseNumber: '449', stage: '' }),
    buildCase({ id: 'case-3', cnr: 'KAZZ010004502022', caseNumber: '450', court: 'V Addl. JMFC' }),
  ]);

  expect(buildPersonalCauseListText(causeList).split('\n\n')).toEqual([
    '*Cause list for Mon, 11 Jan 2027*\n3 cases',
    '*Principal Civil Judge, Devagiri*\n1. O.S. 448/2022 · File 1065\nLakshmi Devi vs Suresh Kumar\nEvidence',
    '2. O.S. 449/2022\nLakshmi Devi vs Suresh Kumar',
    '*V Addl. JMFC, Devagiri*\n3. O.S. 450/2022\nLakshmi Devi vs Suresh Kumar\nEvidence',
  ]);
});
