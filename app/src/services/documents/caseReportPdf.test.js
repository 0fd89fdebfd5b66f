import { createTestAccount } from '../../../test/account';
import { buildAdjournment, buildCase, buildClient, buildHearing, buildNote } from '../../../test/factories';
import { listTableRows } from '../../../test/readHtml';
import { getCase } from '../../database/cases';
import { buildCaseReportPdf } from './caseReportPdf';

const buildReportHtml = async (caseFields) => {
  const { database } = await createTestAccount({ cases: [buildCase(caseFields)] });
  return buildCaseReportPdf(await getCase(database, { caseId: 'case-1' }), 'Meera Rao').html;
};

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-11T06:00:00Z')));
afterEach(() => jest.restoreAllMocks());

it('lists every party and act', async () => {
  const rows = listTableRows(await buildReportHtml({ additionalRespondents: ['Geetha', 'XXXXXXX'], acts: ['CPC: 26', 'Specific Relief Act: 38'] }));

  expect(rows).toContainEqual(['Lakshmi Devi', 'Suresh Kumar Geetha Name withheld']);
  expect(rows).toContainEqual(['Acts', 'CPC: 26 Specific Relief Act: 38']);
});

it.each([
  [{ business: 'PW1 examined.' }, 'PW1 examined.'],
  [{ business: '' }, 'No business recorded by the court.'],
  [{ business: '', isBusinessFetched: false }, 'Business not fetched from eCourts yet.'],
])('describes the hearing %j as "%s"', async (hearingFields, expectedBusiness) => {
  const rows = listTableRows(await buildReportHtml({ hearings: [buildHearing({ judge: '', ...hearingFields })] }));

  expect(rows.at(-1)).toEqual(['1', '24 Nov 2026', expectedBusiness, '11 Jan 2027 Evidence']);
});

it('lists a hearing that only the advocate recorded', async () => {
  const rows = listTableRows(await buildReportHtml({ cnr: null, nextHearing: null, adjournments: [buildAdjournment()] }));

  expect(rows.at(-1)).toEqual(['1', '11 Jan 2027', 'Dates as noted by the advocate.', '15 Feb 2027']);
});

it.each([
  ['Mon, 11 Jan 2027', {}],
  ['Date awaited', { nextHearing: '2027-01-10' }],
  ['Mon, 15 Feb 2027', { adjournments: [buildAdjournment()] }],
  ['Date to be confirmed', { nextHearing: '2027-02-20', adjournments: [buildAdjournment()] }],
])('gives the next date as "%s"', async (expectedText, caseFields) => {
  expect(listTableRows(await buildReportHtml(caseFields))).toContainEqual(['Next date', expectedText]);
});

it('leaves out everything private, even the label of a case with masked parties', async () => {
  const html = await buildReportHtml({
    petitioner: 'XXXXXXX',
    respondent: 'XXXXXXX',
    label: 'PRIVATE',
    officeFileNumber: 'PRIVATE',
    representedParty: 'PRIVATE',
    remarks: 'PRIVATE',
    hearings: [buildHearing()],
    notes: [buildNote({ text: 'PRIVATE' })],
    clients: [buildClient({ name: 'PRIVATE' })],
    adjournments: [buildAdjournment({ purpose: 'PRIVATE' })],
  });

  expect(html).toContain('Names withheld by the court');
  expect(html).not.toContain('PRIVATE');
});
