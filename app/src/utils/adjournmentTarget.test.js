import fc from 'fast-check';
import { buildAdjournment, buildCase } from '../../test/factories';
import { getAdjournmentTarget } from './adjournmentTarget';
import { addDays } from './dates';
import { getEffectiveNextHearing, getListedDates } from './effectiveNextHearing';

const TODAY = '2027-01-11';
const HEARD_LAST_WEEK = { hearingDate: '2027-01-04', replacedCourtDate: '2027-01-04' };

const buildLocalCase = (fields) => ({ ...buildCase(fields), ...getEffectiveNextHearing(buildCase(fields)) });

it.each([
  ['a case listed today', { nextHearing: TODAY }, TODAY, 'heard'],
  ['a case that the court has already adjourned today', { lastHearingDate: TODAY, nextHearing: '2027-02-01' }, TODAY, 'heard'],
  ['a case listed next week', { nextHearing: '2027-01-18' }, TODAY, 'moved'],
  ['a case whose date has passed', { nextHearing: '2027-01-08' }, '2027-01-08', 'heard'],
  ['a case that was heard and given no date', { lastHearingDate: '2027-01-06', nextHearing: null }, '2027-01-06', 'heard'],
  ['a case that never had a date', { nextHearing: null }, TODAY, 'moved'],
  [
    'a correction of the date entered last week',
    { nextHearing: '2027-01-04', adjournments: [buildAdjournment(HEARD_LAST_WEEK)] },
    '2027-01-04',
    'heard',
  ],
  [
    'a second adjournment in a row',
    { nextHearing: '2027-01-04', adjournments: [buildAdjournment({ ...HEARD_LAST_WEEK, nextDate: TODAY })] },
    TODAY,
    'heard',
  ],
  [
    'an entered date that has passed',
    { nextHearing: '2027-01-04', adjournments: [buildAdjournment({ ...HEARD_LAST_WEEK, nextDate: '2027-01-08' })] },
    '2027-01-08',
    'heard',
  ],
  ['an entered date that the court confirmed', { nextHearing: '2027-02-15', adjournments: [buildAdjournment(HEARD_LAST_WEEK)] }, TODAY, 'moved'],
])('chooses the hearing date and kind for %s', (name, fields, hearingDate, kind) => {
  expect(getAdjournmentTarget(buildLocalCase(fields), TODAY)).toEqual({ hearingDate, kind });
});

describe('for any history', () => {
  const arbitraryDate = (min, max) => fc.integer({ min, max }).map((dayCount) => addDays(TODAY, dayCount));
  const arbitraryAdjournment = fc
    .record({
      hearingDate: arbitraryDate(-4, 0),
      nextDate: arbitraryDate(-4, 4),
      kind: fc.constantFrom('heard', 'moved'),
      replacedCourtDate: fc.option(arbitraryDate(-4, 4)),
      isResolved: fc.boolean(),
    })
    .filter(({ hearingDate, nextDate }) => nextDate >= hearingDate);
  const arbitraryCase = fc
    .record({
      nextHearing: fc.option(arbitraryDate(-4, 4)),
      lastHearingDate: fc.option(arbitraryDate(-5, 0)),
      adjournments: fc.uniqueArray(arbitraryAdjournment, { selector: ({ hearingDate }) => hearingDate, maxLength: 3 }),
    })
    .map(buildLocalCase);

  const enterNextDate = (courtCase, nextDate) => {
    const adjournment = buildAdjournment({ ...getAdjournmentTarget(courtCase, TODAY), nextDate, replacedCourtDate: courtCase.nextHearing });
    const otherAdjournments = courtCase.adjournments.filter(({ hearingDate }) => hearingDate !== adjournment.hearingDate);
    return buildLocalCase({ ...courtCase, adjournments: [...otherAdjournments, adjournment] });
  };
  const assertProperty = (predicate) => fc.assert(fc.property(arbitraryCase, arbitraryDate(0, 4), predicate), { seed: 1, numRuns: 3000 });

  it('makes the entered date the only effective one', () => {
    assertProperty((courtCase, nextDate) => {
      expect(enterNextDate(courtCase, nextDate)).toMatchObject({ effectiveNextHearing: nextDate, conflictingNextHearing: null });
    });
  });

  it("keeps a case on today's list, and adds it only when the entered date is today", () => {
    assertProperty((courtCase, nextDate) => {
      const isExpectedToday = getListedDates(courtCase).includes(TODAY) || nextDate === TODAY;

      expect(getListedDates(enterNextDate(courtCase, nextDate)).includes(TODAY)).toBe(isExpectedToday);
    });
  });
});
