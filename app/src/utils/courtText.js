const ROMAN_NUMERAL_PATTERN = /^(XC|XL|L?X{0,3})(IX|IV|V?I{0,3})$/;
const MINOR_WORDS = new Set('AND AS AT BY FOR IN OF ON OR THE TO'.split(' '));
// The exceptions to the rule that a word with a vowel is not an acronym.
const ACRONYMS_WITH_VOWEL = new Set('ACJM ACMM ADJ ADR ASJ CBI ICICI JMIC LIC MACT POCSO SBI'.split(' '));
const WORDS_WITHOUT_VOWEL = new Set('DR JR LTD MR MRS PRL PVT SMT SPL SR'.split(' '));

const isAcronym = (word) =>
  ROMAN_NUMERAL_PATTERN.test(word) ||
  ACRONYMS_WITH_VOWEL.has(word) ||
  (!WORDS_WITHOUT_VOWEL.has(word) && (word.length <= 2 || !/[AEIOUY]/.test(word)));

const capitalizeWord = (word, offset) => {
  const capitalizedWord = word[0] + word.slice(1).toLowerCase();
  if (MINOR_WORDS.has(word)) return offset === 0 ? capitalizedWord : word.toLowerCase();
  return isAcronym(word) ? word : capitalizedWord;
};

/**
 * Returns a name that the court typed in capitals in title case, which fits more of it in a row. Other text is unchanged.
 * Documents, messages and the Case details screen keep the court's own spelling.
 */
export const toTitleCase = (text) => (/[a-z]/.test(text) ? text : text.replace(/[A-Z]+(?:'S\b)?/g, capitalizeWord).replace(/ ,/g, ','));

/** Gives "EVIDENCE." and "evidence" alike as "Evidence". */
export const formatStage = (stage) =>
  toTitleCase(stage)
    .replace(/^[a-z]/, (letter) => letter.toUpperCase())
    .replace(/([a-z])\.$/, '$1');
