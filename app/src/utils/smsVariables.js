import { countCharacters } from './text';

// The limit of a variable in a DLT template.
const MAX_VARIABLE_LENGTH = 30;
const ELLIPSIS = '...';
const COURT_ABBREVIATIONS = {
  'Chief Judicial Magistrate': 'CJM',
  'Chief Metropolitan Magistrate': 'CMM',
  'Judicial Magistrate First Class': 'JMFC',
  Additional: 'Addl.',
  Principal: 'Prl.',
  and: '&',
  District: 'Dist.',
  Senior: 'Sr.',
  Junior: 'Jr.',
};

const truncateText = (text, maxLength = MAX_VARIABLE_LENGTH) => {
  const characters = Array.from(text);
  if (characters.length <= maxLength) return text;
  const maxEndIndex = maxLength - ELLIPSIS.length;
  const spaceIndex = characters.lastIndexOf(' ', maxEndIndex);
  const prefix = characters.slice(0, spaceIndex > 0 ? spaceIndex : maxEndIndex).join('');
  return prefix.replace(/[ ,.&(-]+$/, '') + ELLIPSIS;
};

const shortenCaseType = (caseNumber) => {
  const numberIndex = Math.max(caseNumber.lastIndexOf(' '), 0);
  const number = caseNumber.slice(numberIndex);
  const maxTypeLength = Math.max(MAX_VARIABLE_LENGTH - countCharacters(number), ELLIPSIS.length);
  return truncateText(caseNumber.slice(0, numberIndex), maxTypeLength) + number;
};

const abbreviateCourt = (court) =>
  Object.entries(COURT_ABBREVIATIONS).reduce(
    (name, [phrase, abbreviation]) =>
      countCharacters(name) > MAX_VARIABLE_LENGTH ? name.replace(new RegExp(`\\b${phrase}\\b`, 'gi'), abbreviation) : name,
    court
  );

/** Shortens a message's variables exactly as the server does before it sends an SMS. */
export const shortenSmsVariables = ({ caseNumber, court, update, advocate }) => ({
  caseNumber: truncateText(shortenCaseType(caseNumber)),
  court: truncateText(abbreviateCourt(court)),
  update,
  advocate: truncateText(advocate),
});
