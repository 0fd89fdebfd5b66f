import examples from '../../../api/tests/cases/effective_next_hearing_examples.json';
import { buildAdjournment, buildCase } from '../../test/factories';
import { getEffectiveNextHearing, getUpcomingDate } from './effectiveNextHearing';

describe('getEffectiveNextHearing', () => {
  it.each(examples)('$name', ({ expected: { source, ...expectedDates }, ...courtCase }) => {
    expect(getEffectiveNextHearing(courtCase)).toMatchObject({ ...expectedDates, nextDateSource: source });
  });

  it.each([
    { nextHearing: '2027-01-11', expected: 'Arguments' },
    { nextHearing: '2027-01-20', expected: 'Evidence' },
  ])("gives the purpose $expected when the court's date is $nextHearing", ({ nextHearing, expected }) => {
    const adjournment = buildAdjournment({ replacedCourtDate: '2027-01-11', nextDate: '2027-02-15', purpose: 'Arguments' });

    expect(getEffectiveNextHearing(buildCase({ nextHearing, stage: 'Evidence', adjournments: [adjournment] })).nextPurpose).toBe(expected);
  });
});

describe('getUpcomingDate', () => {
  it.each([
    ['2027-01-11', '2027-01-11'],
    ['2027-01-12', '2027-01-20'],
    ['2027-01-21', null],
  ])('of a conflict on %s is %s', (today, expected) => {
    expect(getUpcomingDate({ effectiveNextHearing: '2027-01-11', conflictingNextHearing: '2027-01-20' }, today)).toBe(expected);
  });
});
