import { buildAdjournment, buildCase, buildHearing, buildNote } from '../../../test/factories';
import { getEffectiveNextHearing } from '../../utils/effectiveNextHearing';
import { buildTimeline } from './timeline';

const buildEntries = (fields, drafts = []) => {
  const courtCase = buildCase(fields);
  return buildTimeline({ ...courtCase, ...getEffectiveNextHearing(courtCase) }, { drafts, today: '2027-01-11' });
};

it('puts the upcoming date above the hearings, each with what it was listed for', () => {
  const hearings = [buildHearing({ date: '2026-10-08', purpose: 'Issues' }), buildHearing({ date: '2026-11-24' })];

  expect(buildEntries({ hearings, nextHearing: '2027-01-20', stage: 'Evidence' })).toMatchObject([
    { date: '2027-01-20', listedFor: 'Evidence', description: 'Next hearing.' },
    { date: '2026-11-24', listedFor: 'Issues' },
    { date: '2026-10-08', listedFor: '' },
  ]);
});

it('joins two court rows of one date without repeating their business', () => {
  const hearings = [buildHearing({ judge: 'Principal Civil Judge' }), buildHearing({ id: 'hearing-2', judge: 'I Addl. Civil Judge' })];

  expect(buildEntries({ hearings, nextHearing: null })).toMatchObject([
    { date: '2026-11-24', businessTexts: ['PW1 examined.'], judges: ['Principal Civil Judge', 'I Addl. Civil Judge'] },
  ]);
});

it('shows the last hearing of an imported case that has no hearing rows', () => {
  expect(buildEntries({ lastHearingDate: '2026-12-02', nextHearing: null })).toMatchObject([
    { date: '2026-12-02', isCourtRecord: true, description: 'Last hearing. Business not fetched yet.' },
  ]);
});

it("keeps a note whose date left the court's history", () => {
  expect(buildEntries({ notes: [buildNote()], nextHearing: null })).toMatchObject([
    { date: '2026-11-24', description: 'No hearing recorded on this day.', note: { text: 'Bring the sale deed' } },
  ]);
});

it('keeps a draft whose date has no other entry', () => {
  const drafts = [{ hearingDate: '2027-01-09', text: 'Client called', baseText: '' }];

  expect(buildEntries({ nextHearing: null }, drafts)).toMatchObject([{ date: '2027-01-09', draft: { text: 'Client called' } }]);
});

it('does not call a past date the next hearing', () => {
  expect(buildEntries({ nextHearing: '2027-01-08' })).toMatchObject([{ date: '2027-01-08', description: 'No eCourts entry for this hearing.' }]);
});

it.each([
  ['active', '2027-01-11', false],
  ['confirmed', '2027-02-15', true],
  ['replaced', '2027-03-01', true],
])('marks an adjournment as %s when the court shows %s', (expectedStatus, nextHearing, isResolved) => {
  const entries = buildEntries({ nextHearing, adjournments: [buildAdjournment({ nextDate: '2027-02-15', isResolved })] });

  expect(entries[1].adjournment.status).toBe(expectedStatus);
});
