const LATIN_WORD = /^[a-z]+$/;
// Courts are numbered in Roman numerals, and XII is not a spelling of XI.
const ROMAN_NUMERAL = /^(?=..)(xl|l?x{0,3})(ix|iv|v?i{0,3})$/;

// Applied in order. Each rule merges the Latin spellings of one sound in Indian names.
const SPELLING_RULES = [
  [/^(mohd|md)$/, 'mohammed'],
  [/x/g, 'ks'], // Laxmi, Lakshmi
  [/ck|q|c(?![ceihy])/g, 'k'], // Qasim, Kasim
  [/ph/g, 'f'], // Phani, Fani
  [/z/g, 'j'], // Feroz, Feroj
  [/([bcdgjkst])h+/g, '$1'], // Geetha, Geeta
  [/[ao]w(?![aeiou])|[ao]u|o/g, 'u'], // Gowda, Gauda; Pooja, Puja
  [/w/g, 'v'], // Ashwin, Ashvin
  [/ey$/, 'e'], // Pandey, Pande
  [/ee|y/g, 'i'], // Deepak, Dipak; Swamy, Swami
  [/der$/, 'dra'], // Narender, Narendra
  [/e(?=i|d$|[hr][^aeiu])/g, 'a'], // Hussein, Hussain; Ahmed, Ahmad; Verma, Varma
  [/ah$/, 'a'], // Ramaiah, Ramayya
  [/(.)\1+/g, '$1'], // Shetty, Shety
];

// A practice repeats a few thousand words, and the rules would otherwise dominate the time of indexing.
const spellingCache = new Map();

const applySpellingRules = (word) => {
  if (ROMAN_NUMERAL.test(word)) return '';
  return SPELLING_RULES.reduce((spelling, [pattern, replacement]) => spelling.replace(pattern, replacement), word);
};

/** Returns one spelling for the transliterations of a normalised `word`, or `''` if it is not a name in Latin letters. */
export const getPhoneticSpelling = (word) => {
  if (!LATIN_WORD.test(word)) return '';
  if (!spellingCache.has(word)) spellingCache.set(word, applySpellingRules(word));
  return spellingCache.get(word);
};

/** Removes the final "a" that some regions write and others omit (Nagaraja, Nagaraj). */
export const stripFinalVowel = (spelling) => (spelling.length > 3 ? spelling.replace(/a$/, '') : spelling);
