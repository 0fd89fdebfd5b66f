import { MASKED_NAME } from './caseText';
import { TAGS, tokenizeText } from './searchTokens';
import { splitWords, stripLeadingZeros } from './searchWords';

const LAST_YEAR = /.*\b((?:19|20)\d\d)\b/;

const tokenizeTexts = (...texts) =>
  texts
    .flat()
    .filter((text) => text && text !== MASKED_NAME)
    .flatMap(tokenizeText);

const tokenizeCaseType = (caseType) => {
  // The portal follows the abbreviation with its expansion: "O.S. - Original Suit".
  const abbreviation = splitWords(caseType.split(' - ')[0]).join('');
  return [...tokenizeTexts(caseType, abbreviation), TAGS.caseType + abbreviation];
};

const tokenizeCaseNumber = (caseNumber) => [
  ...tokenizeTexts(caseNumber),
  ...splitWords(caseNumber).map((word) => TAGS.caseNumber + stripLeadingZeros(word)),
];

/** Returns a year as it is typed, in full and as two digits without a leading zero. */
const getYearForms = (year) => (year ? [String(year), String(year % 100)] : []);

const tokenizeYear = (year) => getYearForms(year).flatMap((digits) => [TAGS.word + digits, TAGS.year + digits]);

const tokenizeFir = (fir) => tokenizeTexts(fir, getYearForms(fir?.match(LAST_YEAR)?.[1]));

const tokenizeOwnerFields = ({ label, officeFileNumber, representedParty, remarks, clients }) =>
  tokenizeTexts(label, officeFileNumber, representedParty, remarks, ...clients.map(({ name, mobile }) => [name, mobile]));

/** Returns the index tokens of a whole case by search field. Only a search of all fields reads `other`. */
export const buildSearchDocument = (courtCase) => {
  const caseTypeTokens = tokenizeCaseType(courtCase.caseType);
  return {
    caseNumber: [...caseTypeTokens, ...tokenizeCaseNumber(courtCase.caseNumber), ...tokenizeYear(courtCase.year), ...tokenizeTexts(courtCase.cnr)],
    caseType: caseTypeTokens,
    petitioner: tokenizeTexts(courtCase.petitioner, courtCase.additionalPetitioners),
    respondent: tokenizeTexts(courtCase.respondent, courtCase.additionalRespondents),
    court: tokenizeTexts(courtCase.court, courtCase.establishment, courtCase.district),
    fir: tokenizeFir(courtCase.fir),
    advocate: tokenizeTexts(courtCase.advocates),
    other: [...tokenizeOwnerFields(courtCase), TAGS.role + courtCase.role],
  };
};
