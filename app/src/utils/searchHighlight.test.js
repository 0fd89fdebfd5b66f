import { splitByMatches } from './searchHighlight';

const markMatches = (segments) => segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');

it.each([
  ['Laxmi Traders', 'lax', '[Lax]mi Traders'],
  ['S. Lakshmi vs Deepak', 'laxmi', 'S. [Lakshmi] vs Deepak'],
  ['Shivakumar Rao', 'rao kumar', 'Shiva[kumar] [Rao]'],
  ['O.S. 448/2022', 'os448', '[O.S]. [448]/2022'],
  ["Peter D'Souza", 'dsouza', "Peter [D'Souza]"],
  ['लक्ष्मी देवी', 'लक', '[लक्ष्मी] देवी'],
  ['Joseph', 'os', 'Joseph'],
  ['Rao (minor)', '(', 'Rao (minor)'],
])('marks %s for the query %s as %s', (text, query, expected) => {
  expect(markMatches(splitByMatches(text, query))).toBe(expected);
});

it('returns one unmatched segment for an empty query', () => {
  expect(splitByMatches('Laxmi Traders', '')).toEqual([{ text: 'Laxmi Traders', isMatch: false }]);
});
