import { getPhoneticSpelling, stripFinalVowel } from './searchPhonetics';
import { MIN_INFIX_LENGTH, MIN_PHONETIC_INFIX_LENGTH, MIN_PHONETIC_LENGTH } from './searchTokens';
import { isNumber, splitWords, stripLeadingZeros } from './searchWords';

// Bounds the size of the match expression when a long text is pasted.
const MAX_TERM_COUNT = 32;
const VERSUS_WORDS = ['v', 'vs', 'versus'];

/** Returns whether the word only connects the parts of a citation, as in "O.S. No. 448 of 2022, Rao vs State". */
const isConnector = (word, index, words) => {
  if (word === 'no') return isNumber(words[index + 1]) || (index > 0 && index === words.length - 1);
  if (word === 'of') return isNumber(words[index - 1]);
  return VERSUS_WORDS.includes(word) && index > 0 && index < words.length - 1;
};

/** Returns whether the word is the zero padding of a number that is still being typed, as in "KAMY02-00". */
const isPadding = (word, index, words) => index > 0 && index === words.length - 1 && /^0+$/.test(word);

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
  const words = splitWords(query).filter((word, index, allWords) => !isConnector(word, index, allWords) && !isPadding(word, index, allWords));
  return { terms: [...new Set(words)].slice(0, MAX_TERM_COUNT).map(buildTerm), citation: parseCitation(words) };
};
