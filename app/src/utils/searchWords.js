// Dotted initials ("O.S", "M/S") are one word. Combining marks belong to their word, since Indian scripts write vowels with them.
export const WORD_PATTERN = /(?:[a-zA-Z][./])+[a-zA-Z](?![\p{L}\p{M}'’])|\p{L}(?:[\p{L}\p{M}'’]|\u200c|\u200d)*|\p{N}+|[%_]/gu;

// The suffixes of a word take space quadratic in its length.
const MAX_WORD_LENGTH = 40;
const IGNORED_CHARACTERS = /[\u0300-\u036f]|[^\p{L}\p{M}\p{N}%_]/gu;
const COUNTRY_CODE = /\+\s*91|\b(?:00)?91(?=[\s-]*[6-9](?:[\s-]?\d){9}\b)/g;
// Six digits followed by four are a serial number and a year, as in a CNR.
const MOBILE_NUMBER = /\b(?!\d{6}[\s-]\d{4})[6-9](?:[\s-]?\d){9}\b/g;

/** Returns `word` in lower case, without Latin diacritics, joiners and inner punctuation. */
export const normalizeWord = (word) => word.normalize('NFKD').toLowerCase().replace(IGNORED_CHARACTERS, '').slice(0, MAX_WORD_LENGTH);

/** Returns the normalised words of `text`. Letters and digits are separate words, and a mobile number is one word of ten digits. */
export const splitWords = (text) => {
  const compactText = text.replace(COUNTRY_CODE, ' ').replace(MOBILE_NUMBER, (mobile) => mobile.replace(/\D/g, ''));
  return (compactText.match(WORD_PATTERN) ?? []).map(normalizeWord);
};

export const isNumber = (word = '') => /^\d/.test(word);

export const stripLeadingZeros = (word) => word.replace(/^0+(?=\d)/, '');
