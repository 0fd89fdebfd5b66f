import { createTestAccount } from '../../../test/account';
import { buildAdjournment, buildCase } from '../../../test/factories';
import { readSpreadsheet } from '../../../test/readDocuments';
import { getHtmlText, listTableRows } from '../../../test/readHtml';
import { buildCaseExportPdf, buildCaseExportSpreadsheet } from './caseExport';

const ALL_CASES = { dateField: 'nextHearing', from: null, to: null, query: '' };
const CONFLICT_FIELDS = { nextHearing: '2027-02-20', adjournments: [buildAdjournment({ nextDate: '2027-02-15' })] };

const exportSpreadsheet = async (caseFields) => {
  const { database } = await createTestAccount({ cases: [buildCase(caseFields)] });
  const { base64 } = await buildCaseExportSpreadsheet(database, ALL_CASES);
  return readSpreadsheet(Buffer.from(base64, 'base64'));
};

const exportHtml = async (caseFields, filter = ALL_CASES) => {
  const { database } = await createTestAccount({ cases: [buildCase(caseFields)] });
  return (await buildCaseExportPdf(database, filter, 'Meera Rao')).html;
};

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-11T06:00:00Z')));
afterEach(() => jest.restoreAllMocks());

describe('spreadsheet', () => {
  it('stores a date as a whole day number with a date format', async () => {
    const { rows } = await exportSpreadsheet();

    expect(rows[0]['Next date']).toMatchObject({ t: 'n', v: 46398, w: '11 Jan 2027' });
  });

  it('has the CNR in a column that is wide enough for it', async () => {
    const { rows, columnWidths } = await exportSpreadsheet();

    expect(rows[0].CNR.v).toBe('KAZZ010004482022');
    expect(columnWidths[1]).toBe(21);
  });

  it.each(['=1+1', '@SUM(A1)', '<img src=x onerror=alert(1)>', '007', 'ಲಕ್ಷ್ಮಮ್ಮ'])('stores the party %s as text', async (petitioner) => {
    const { rows } = await exportSpreadsheet({ petitioner });

    expect(rows[0].Petitioner).toMatchObject({ t: 's', v: petitioner });
    expect(rows[0].Petitioner).not.toHaveProperty('f');
  });

  it('gives a passed date as the previous date', async () => {
    const { rows } = await exportSpreadsheet({ nextHearing: '2027-01-08', lastHearingDate: '2026-11-24' });

    expect(rows).toMatchObject([{ 'Next date': undefined, 'Previous date': { w: '08 Jan 2027' }, Status: { v: 'Date awaited' } }]);
  });

  it('gives the last day that the advocate recorded as the previous date of a manual case', async () => {
    const adjournments = [buildAdjournment({ kind: 'heard', hearingDate: '2027-01-07', nextDate: '2027-02-15' })];

    const { rows } = await exportSpreadsheet({ cnr: null, nextHearing: null, lastHearingDate: null, adjournments });

    expect(rows).toMatchObject([{ 'Previous date': { w: '07 Jan 2027' } }]);
  });

  it('gives both dates of a conflict', async () => {
    const { rows } = await exportSpreadsheet(CONFLICT_FIELDS);

    expect(rows).toMatchObject([{ 'Next date': { w: '15 Feb 2027' }, 'Other date': { w: '20 Feb 2027' } }]);
  });
});

describe('PDF', () => {
  it.each([
    ['Mon, 11 Jan 2027', {}],
    ['Date awaited', { nextHearing: '2027-01-08' }],
    ['Mon, 15 Feb 2027 or Sat, 20 Feb 2027', CONFLICT_FIELDS],
    ['Disposed 4 Mar 2024', { status: 'disposed', decisionDate: '2024-03-04' }],
  ])('gives the next date as "%s"', async (expectedText, caseFields) => {
    const [, row] = listTableRows(await exportHtml(caseFields));

    expect(row.at(-1)).toBe(expectedText);
  });

  it('states its filter', async () => {
    const html = await exportHtml({}, { dateField: 'filingDate', from: '2022-01-01', to: '2022-12-31', query: 'lakshmi' });

    expect(getHtmlText(html)).toContain('Filed from 1 Jan 2022 up to 31 Dec 2022 · Containing “lakshmi” · 1 case');
  });
});
