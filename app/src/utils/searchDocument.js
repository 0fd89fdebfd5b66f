import { getPhoneticSpelling, stripFinalVowel } from './searchPhonetics';
import { splitWords, stripLeadingZeros } from './searchWords';

const MASKED_PARTY = 'XXXXXXX';
const INITIALS = /\b[a-z](?:[\s./]+[a-z]\b)+/gi;

const getPartyNames = (firstParty, additionalParties = []) => [firstParty, ...additionalParties].filter((name) => name !== MASKED_PARTY);

// The portal follows the abbreviation with its expansion: "O.S. - Original Suit".
const getCompactCaseType = ({ caseType }) => splitWords((caseType ?? '').split(' - ')[0]).join('');

const getCaseTypeTexts = (courtCase) => [courtCase.caseType, getCompactCaseType(courtCase)];

const getYearTexts = ({ year }) => (year ? [String(year), String(year).slice(-2)] : []);

const TEXT_GETTERS = {
  caseNumber: (courtCase) => [...getCaseTypeTexts(courtCase), courtCase.caseNumber, ...getYearTexts(courtCase), courtCase.cnr],
  caseType: getCaseTypeTexts,
  petitioner: ({ petitioner, additionalPetitioners }) => getPartyNames(petitioner, additionalPetitioners),
  respondent: ({ respondent, additionalRespondents }) => getPartyNames(respondent, additionalRespondents),
  court: ({ court, establishment, district }) => [court, establishment, district],
  fir: ({ fir }) => [fir],
  advocate: ({ advocates = [] }) => advocates,
};

const getOwnerTexts = ({ label, officeFileNumber, representedParty, remarks, clients = [] }) => [
  label,
  officeFileNumber,
  representedParty,
  remarks,
  ...clients.flatMap(({ name, mobile }) => [name, mobile]),
];

export const SEARCH_FIELDS = ['all', ...Object.keys(TEXT_GETTERS)];

/** Returns each run of initials both apart and joined, so that "G B Rao", "G.B. Rao" and "GB Rao" are equivalent queries. */
const getInitials = (text) =>
  (text.match(INITIALS) ?? []).flatMap((initials) => {
    const letters = initials.toLowerCase().match(/[a-z]/g);
    return [...letters, letters.join('')];
  });

const analyzeText = (text) => {
  const words = splitWords(text);
  const spellings = words.map(getPhoneticSpelling);
  return {
    words: [...words.map(stripLeadingZeros), ...getInitials(text)],
    phoneticWords: spellings.map(stripFinalVowel),
    phoneticPhrase: spellings.join(''),
  };
};

// Every word has a space on each side, so that a substring test can require the start or the end of a word.
const joinWords = (words) => ` ${[...new Set(words)].filter(Boolean).join(' ')} `;

const mergeAnalyses = (analyses) => ({
  words: joinWords(analyses.flatMap(({ words }) => words)),
  phoneticWords: joinWords(analyses.flatMap(({ phoneticWords }) => phoneticWords)),
  phoneticPhrases: joinWords(analyses.map(({ phoneticPhrase }) => phoneticPhrase)),
});

const analyzeTexts = (texts) => texts.filter(Boolean).map(analyzeText);

/** Returns `{field, words, phoneticWords, phoneticPhrases}` for each of `SEARCH_FIELDS`. */
export const buildSearchDocuments = (courtCase) => {
  const fields = Object.entries(TEXT_GETTERS).map(([field, getTexts]) => ({ field, analyses: analyzeTexts(getTexts(courtCase)) }));
  const allAnalyses = [...fields.flatMap(({ analyses }) => analyses), ...analyzeTexts(getOwnerTexts(courtCase))];
  return [{ field: 'all', analyses: allAnalyses }, ...fields].map(({ field, analyses }) => ({ field, ...mergeAnalyses(analyses) }));
};

/** Returns the normalised type, number and year of a case: `os/448/2022`. */
export const buildReference = (courtCase) => [getCompactCaseType(courtCase), stripLeadingZeros(courtCase.caseNumber ?? ''), courtCase.year].join('/');
