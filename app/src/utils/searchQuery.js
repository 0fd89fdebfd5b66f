import { getPhoneticSpelling, stripFinalVowel } from './searchPhonetics';
import { MIN_INFIX_LENGTH, MIN_PHONETIC_INFIX_LENGTH, MIN_PHONETIC_LENGTH } from './searchTokens';
import { isNumber, splitWords, stripLeadingZeros } from './searchWords';

// Bounds the size of the match expression when a long text is pasted.
const MAX_TERM_COUNT = 32;
const VERSUS_WORDS = ['v', 'vs', 'versus'];
// The starts of "No.", "of", "v/s" and "versus".
const UNFINISHED_CONNECTOR = /(\S)[\s.]+(?:n|o|v\/?s?|ver?|versu?s?)[\s.]*$/i;
// A CNR as it is printed, or the start of one: "KABR02-96".
const HYPHENATED_CNR = /^\s*[a-z]{4}0\d-(?:\d{0,6}|\d{6}-\d{0,4})\s*$/i;

/** Returns whether the word only connects the parts of a citation, as in "O.S. No. 448 of 2022, Rao vs State". */
const isConnector = (word, index, words) => {
  if (word === 'no') return isNumber(words[index + 1]) || (index > 0 && index === words.length - 1);
  if (word === 'of') return isNumber(words[index - 1]);
  return VERSUS_WORDS.includes(word) && index > 0 && index < words.length - 1;
};

/** Returns whether the word is the zero padding of a number that is still being typed, as in "KAMY02 00". */
const isPadding = (word, index, words) => index > 0 && index === words.length - 1 && /^0+$/.test(word);

// The index holds the digits of a CNR as one word.
const joinCnrParts = (query) => (HYPHENATED_CNR.test(query) ? query.replace(/-/g, '') : query);

const buildTerm = (word) => {
  const spelling = stripFinalVowel(getPhoneticSpelling(word));
  return {
    prefix: stripLeadingZeros(word),
    infix: word.length >= MIN_INFIX_LENGTH ? word : null,
    spelling: spelling.length >= MIN_PHONETIC_LENGTH ? spelling : null,
    isSpellingInfix: spelling.length >= MIN_PHONETIC_INFIX_LENGTH,
  };
};

const parseCitation = (words) => {
  const numberIndex = words.some(isNumber) ? words.findIndex(isNumber) : words.length;
  const [caseNumber, ...laterWords] = words.slice(numberIndex).map(stripLeadingZeros);
  const year = isNumber(laterWords[0]) ? laterWords.shift() : undefined;
  return { caseType: words.slice(0, numberIndex).join(''), caseNumber, year, isWholeQuery: laterWords.length === 0 };
};

/**
 * Returns the `terms` that a case must all match, and `citation`: the query read as a case's type, number and year, any of which may be absent.
 * A term matches a word that starts with `prefix`, contains `infix`, or has the phonetic `spelling` (anywhere in it, if `isSpellingInfix`).
 */
export const parseQuery = (query) => {
  const words = splitWords(joinCnrParts(query)).filter(
    (word, index, allWords) => !isConnector(word, index, allWords) && !isPadding(word, index, allWords)
  );
  return { terms: [...new Set(words)].slice(0, MAX_TERM_COUNT).map(buildTerm), citation: parseCitation(words) };
};

/** Returns `query` without a last word that may be the start of a connector, as in "O.S. N" and "Rao vs". */
export const removeUnfinishedConnector = (query) => query.replace(UNFINISHED_CONNECTOR, '$1');
