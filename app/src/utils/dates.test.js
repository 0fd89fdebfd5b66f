import { formatDate, formatRecency, formatRelativeDate, getCourtDate, getCourtTimestamp, getWeekRange } from './dates';

it.each([
  ['2027-01-10T18:29:59Z', '2027-01-10'],
  ['2027-01-10T18:30:00Z', '2027-01-11'],
])('puts the instant %s on the court date %s', (instant, expectedDate) => {
  expect(getCourtDate(instant)).toBe(expectedDate);
});

it('reads a time of day in Asia/Kolkata', () => {
  expect(getCourtTimestamp('2027-01-11', '07:00')).toBe(Date.parse('2027-01-11T01:30:00Z'));
});

it.each(['2027-01-11', '2027-01-17'])('puts %s in the week from Monday to Sunday', (date) => {
  expect(getWeekRange(date)).toEqual({ from: '2027-01-11', to: '2027-01-17' });
});

it('formats a date with its weekday', () => {
  expect(formatDate('2027-01-11')).toBe('Mon, 11 Jan 2027');
});

it.each([
  ['2027-01-11', 'Today, Mon 11 Jan'],
  ['2027-01-12', 'Tomorrow, Tue 12 Jan'],
  ['2027-01-13', 'Wed, 13 Jan 2027'],
])('formats %s relative to today as "%s"', (date, expectedText) => {
  expect(formatRelativeDate(date, '2027-01-11')).toBe(expectedText);
});

it.each([
  ['2027-01-10T23:40:00Z', '5:10 am'],
  ['2027-01-10T12:00:00Z', 'yesterday'],
  ['2027-01-08T12:00:00Z', '3 days ago'],
])('formats the recency of %s as "%s"', (instant, expectedText) => {
  expect(formatRecency(instant, '2027-01-11')).toBe(expectedText);
});
