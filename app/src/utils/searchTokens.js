import { getPhoneticSpelling, stripFinalVowel } from './searchPhonetics';
import { splitWords, stripLeadingZeros } from './searchWords';

/** The first character of an index token, which says what the rest of it is. */
export const TAGS = { word: 'w', suffix: 's', phonetic: 'p', caseType: 't', caseNumber: 'n', year: 'y', role: 'r' };

// Below these lengths a fragment occurs in too many unrelated words.
export const MIN_INFIX_LENGTH = 3;
export const MIN_PHONETIC_LENGTH = 3;
export const MIN_PHONETIC_INFIX_LENGTH = 5;

const INITIALS = /\b[a-z](?:[\s./]+[a-z]\b)+/gi;

// The index finds tokens by their start, and an infix of a word is the start of one of its suffixes.
const getSuffixes = (word, minLength) => {
  const suffixes = [];
  for (let index = 1; index <= word.length - minLength; index += 1) suffixes.push(word.slice(index));
  return suffixes;
};

/** Returns each run of initials both apart and joined, so that "G B Rao", "G.B. Rao" and "GB Rao" are equivalent queries. */
const getInitials = (text) =>
  (text.match(INITIALS) ?? []).flatMap((initials) => {
    const letters = initials.toLowerCase().match(/[a-z]/g);
    return [...letters, letters.join('')];
  });

/** Returns the spelling of each word, its suffixes, and its spelling joined to the next word's, so that "Ravikumar" finds "Ravi Kumar". */
const getPhoneticFragments = (words) =>
  words.map(getPhoneticSpelling).flatMap((spelling, index, spellings) => {
    if (spelling.length < MIN_PHONETIC_LENGTH) return [];
    const stem = stripFinalVowel(spelling);
    const nextSpelling = spellings[index + 1] ?? '';
    const compounds = nextSpelling.length >= MIN_PHONETIC_LENGTH ? [spelling + nextSpelling] : [];
    return [stem, ...getSuffixes(stem, MIN_PHONETIC_INFIX_LENGTH), ...compounds];
  });

export const tokenizeText = (text) => {
  const words = splitWords(text);
  return [
    ...[...words.map(stripLeadingZeros), ...getInitials(text)].map((word) => TAGS.word + word),
    ...words.flatMap((word) => getSuffixes(word, MIN_INFIX_LENGTH)).map((suffix) => TAGS.suffix + suffix),
    ...getPhoneticFragments(words).map((fragment) => TAGS.phonetic + fragment),
  ];
};
