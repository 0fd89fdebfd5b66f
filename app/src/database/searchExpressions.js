import { parseQuery } from '../utils/searchQuery';
import { TAGS } from '../utils/searchTokens';

// Each builder returns null for an absent value, and the combinators skip null. A normalised word holds no quote to escape.
const matchToken = (tag, value) => (value ? `"${tag}${value}"` : null);
const matchPrefix = (tag, value) => (value ? `"${tag}${value}"*` : null);

const joinExpressions = (operator, expressions) => {
  const operands = expressions.filter(Boolean);
  return operands.length > 1 ? `(${operands.join(` ${operator} `)})` : (operands[0] ?? null);
};
const matchAll = (...expressions) => joinExpressions('AND', expressions);
const matchAny = (...expressions) => joinExpressions('OR', expressions);

const matchWholeWord = ({ prefix }) => matchToken(TAGS.word, prefix);
const matchWordStart = ({ prefix }) => matchPrefix(TAGS.word, prefix);
const matchAsTyped = (term) => matchAny(matchWordStart(term), matchPrefix(TAGS.suffix, term.infix));
const matchAnySpelling = (term) => matchAny(matchAsTyped(term), (term.isSpellingInfix ? matchPrefix : matchToken)(TAGS.phonetic, term.spelling));

const matchCitation = ({ caseType, caseNumber, year }) =>
  matchAll(matchToken(TAGS.caseType, caseType), matchToken(TAGS.caseNumber, caseNumber), matchToken(TAGS.year, year));

/** Returns the expressions of the cases that have the cited number, the closest first. */
const buildCitationLevels = ({ caseType, caseNumber, year }) =>
  caseNumber ? [{ caseType, caseNumber, year }, { caseNumber, year }, { caseNumber }].map(matchCitation) : [];

// Nearly every case is the user's own, so excluding the shared ones reads far less of the index.
const restrictToRole = (expression, role) =>
  role === 'owner' ? `(${expression}) NOT ${matchToken(TAGS.role, 'advocate')}` : matchAll(expression, matchToken(TAGS.role, role));

/** Returns FTS5 expressions: `all` the matches, the `exact` ones (as typed), and `levels`, subsets of `all` from the best matches to `all` itself. */
export const buildSearchExpressions = ({ query, field, role }) => {
  const { terms, citation } = parseQuery(query);
  if (terms.length === 0) {
    const all = matchToken(TAGS.role, role) ?? `"${TAGS.role}"*`;
    return { all, exact: all, levels: [all] };
  }
  const restrictScope = (expression) => restrictToRole(field === 'all' ? expression : `${field} : ${expression}`, role);
  // Word by word, "Crl.M.P. 12" would miss the type "CRLMP".
  const citedCases = citation.isWholeQuery ? matchCitation(citation) : null;
  const exact = matchAny(citedCases, matchAll(...terms.map(matchAsTyped)));
  const all = matchAny(citedCases, matchAll(...terms.map(matchAnySpelling)));
  const citationLevels = buildCitationLevels(citation).map((level) => matchAll(level, exact));
  const wordLevels = [matchWholeWord, matchWordStart].map((matchTerm) => matchAll(...terms.map(matchTerm)));
  const levels = [...new Set([...citationLevels, ...wordLevels, exact, all])];
  return { all: restrictScope(all), exact: restrictScope(exact), levels: levels.map(restrictScope) };
};
