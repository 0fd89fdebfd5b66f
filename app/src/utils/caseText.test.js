import { buildCase } from '../../test/factories';
import { formatCaseNumber, formatCaseTitle, formatCourt, formatParties, formatShortCaseTitle } from './caseText';

const MASKED_CASE = buildCase({ petitioner: 'XXXXXXX', respondent: 'XXXXXXX', label: 'Anita’s matter', isFetched: true });

it.each([
  [{}, 'O.S. 448/2022'],
  [{ year: null }, 'O.S. 448'],
  [{ caseType: '', caseNumber: '', year: null }, 'KAZZ010004482022'],
])('formats the number of a case with %j as "%s"', (fields, expectedText) => {
  expect(formatCaseNumber(buildCase(fields))).toBe(expectedText);
});

it('counts the further parties of each side', () => {
  const courtCase = buildCase({ additionalPetitioners: ['A'], additionalRespondents: ['B', 'C'] });

  expect(formatParties(courtCase)).toBe('Lakshmi Devi and 1 other vs Suresh Kumar and 2 others');
});

it('uses the label as the title of a masked case', () => {
  expect(formatCaseTitle(MASKED_CASE)).toBe('Anita’s matter');
});

it('keeps the label out of the parties of a masked case', () => {
  expect(formatParties(MASKED_CASE)).toBe('Names withheld by the court');
});

it('does not repeat a district that the court name contains', () => {
  expect(formatCourt(buildCase({ court: 'JMFC, DEVAGIRI' }))).toBe('JMFC, DEVAGIRI');
});

it('shortens a long petitioner at a word in the short title', () => {
  const courtCase = buildCase({ petitioner: 'SRI LAKSHMI VENKATESHWARA HOUSE BUILDING CO-OPERATIVE SOCIETY LIMITED' });

  expect(formatShortCaseTitle(courtCase)).toBe('Sri Lakshmi Venkateshwara House Building… vs Suresh Kumar');
});
