import { getPhoneticSpelling, stripFinalVowel } from './searchPhonetics';
import { parseQuery } from './searchQuery';
import { WORD_PATTERN, normalizeWord, stripLeadingZeros } from './searchWords';

// Other words are highlighted whole: normalisation moves their offsets, and a split inside an Indian syllable breaks its shaping.
const SPLITTABLE_WORD = /^[a-z1-9][a-z\d]*$/i;

const findExactRange = (word, { prefix, infix }) => {
  if (stripLeadingZeros(word).startsWith(prefix)) return [0, prefix.length];
  const index = infix ? word.indexOf(infix) : -1;
  return index === -1 ? null : [index, index + infix.length];
};

const isSimilar = (word, { spelling, isSpellingInfix }) => {
  const wordSpelling = stripFinalVowel(getPhoneticSpelling(word));
  return isSpellingInfix ? wordSpelling.includes(spelling) : wordSpelling === spelling;
};

const findMatchRange = (sourceWord, term) => {
  const word = normalizeWord(sourceWord);
  const exactRange = findExactRange(word, term);
  if (exactRange && SPLITTABLE_WORD.test(sourceWord)) return exactRange;
  return exactRange || isSimilar(word, term) ? [0, sourceWord.length] : null;
};

const buildMatchMask = (text, terms) => {
  const mask = new Array(text.length).fill(false);
  for (const match of text.matchAll(WORD_PATTERN)) {
    const ranges = terms.map((term) => findMatchRange(match[0], term)).filter(Boolean);
    ranges.forEach(([start, end]) => mask.fill(true, match.index + start, match.index + end));
  }
  return mask;
};

/** Splits `text` into consecutive `{text, isMatch}` segments, where `isMatch` marks what `query` matches exactly or by a similar spelling. */
export const splitByMatches = (text, query) => {
  const segments = [];
  buildMatchMask(text, parseQuery(query).terms).forEach((isMatch, index, mask) => {
    if (isMatch === mask[index - 1]) segments[segments.length - 1].text += text[index];
    else segments.push({ text: text[index], isMatch });
  });
  return segments;
};
