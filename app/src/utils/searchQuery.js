import { getPhoneticSpelling, stripFinalVowel } from './searchPhonetics';
import { isNumber, splitWords, stripLeadingZeros } from './searchWords';

// Bounds the size of the SQL expression when a long text is pasted.
const MAX_TERM_COUNT = 32;
// Below these lengths a fragment occurs in too many unrelated words.
const MIN_INFIX_LENGTH = 3;
const MIN_PHONETIC_LENGTH = 3;
const MIN_PHONETIC_INFIX_LENGTH = 5;
const MIN_PHONETIC_PHRASE_LENGTH = 7;

const VERSUS_WORDS = ['v', 'vs', 'versus'];

/** Returns whether the word only connects the parts of a citation, as in "O.S. No. 448 of 2022, Rao vs State". */
const isConnector = (word, index, words) => {
  if (word === 'no') return isNumber(words[index + 1]);
  if (word === 'of') return isNumber(words[index - 1]);
  return VERSUS_WORDS.includes(word) && index > 0 && index < words.length - 1;
};

const getPhoneticPattern = (spelling) => {
  if (spelling.length < MIN_PHONETIC_LENGTH) return null;
  return spelling.length < MIN_PHONETIC_INFIX_LENGTH ? ` ${spelling} ` : spelling;
};

const buildTerm = (word) => {
  const spelling = stripFinalVowel(getPhoneticSpelling(word));
  return {
    prefix: stripLeadingZeros(word),
    infix: word.length >= MIN_INFIX_LENGTH ? word : null,
    phoneticPattern: getPhoneticPattern(spelling),
    canSpanWords: spelling.length >= MIN_PHONETIC_PHRASE_LENGTH,
  };
};

const parseReference = (words) => {
  const numberIndex = words.findIndex(isNumber);
  if (numberIndex === -1) return null;
  const [number, nextWord] = words.slice(numberIndex);
  return { caseType: words.slice(0, numberIndex).join(''), caseNumber: stripLeadingZeros(number), year: isNumber(nextWord) ? nextWord : '' };
};

/**
 * Returns the `terms` that a case must all match, and `reference`, the query read as a case's type, number and year (null without a number).
 * A term matches a word that starts with `prefix` or contains `infix`, or a phonetic spelling that contains `phoneticPattern`.
 */
export const parseQuery = (query) => {
  const words = splitWords(query).filter((word, index, allWords) => !isConnector(word, index, allWords));
  return { terms: [...new Set(words)].slice(0, MAX_TERM_COUNT).map(buildTerm), reference: parseReference(words) };
};
