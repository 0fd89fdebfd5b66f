import { postCauseListLookup } from '../api/causeLists';
import { listCasesByCnrOrNumber } from '../database/caseLookup';
import { saveRecentCourt } from '../database/recentCourts';
import { formatCaseNumber } from '../utils/caseText';

// "O.S./448/2022". The case type can itself contain a slash.
const CASE_NUMBER_PATTERN = /^(.+)\/0*(\d+)\/(\d{4})$/;

/** Gives a row the header fields of a case, so that it is formatted as one. */
const normalizeRow = (row, index) => {
  const [, caseType = '', caseNumber = row.caseNumber, year] = row.caseNumber.match(CASE_NUMBER_PATTERN) ?? [];
  const header = { caseType: caseType.trim(), caseNumber, year, additionalPetitioners: [], additionalRespondents: [], isFetched: true };
  // Neither an item number nor a CNR is unique: a case can be called twice.
  return { ...row, ...header, id: `row-${index}` };
};

const getNumberKey = (courtCase) => formatCaseNumber(courtCase).replace(/[\s.]/g, '').toLowerCase();

// A masked row and a manual case have no CNR. Every establishment reuses the same numbers, so a number alone is only a possible match.
const findMatch = (row, cases) => {
  const caseWithCnr = row.cnr && cases.find(({ cnr }) => cnr === row.cnr);
  if (caseWithCnr) return { caseId: caseWithCnr.id, isCertain: true, label: caseWithCnr.role === 'owner' ? 'Your case' : 'Shared with you' };
  const caseWithNumber = cases.find((courtCase) => !(row.cnr && courtCase.cnr) && getNumberKey(courtCase) === getNumberKey(row));
  return caseWithNumber ? { caseId: caseWithNumber.id, isCertain: false, label: 'May be yours' } : null;
};

const markOwnCases = async (database, rows) => {
  const cnrs = rows.map(({ cnr }) => cnr);
  const caseNumbers = rows.map(({ caseNumber }) => caseNumber);
  const cases = await listCasesByCnrOrNumber(database, { cnrs, caseNumbers });
  return rows.map((row) => ({ ...row, match: findMatch(row, cases) }));
};

/** Returns `{ court, date, fetchedAt, rows }`. The `match` of a row is `{ caseId, isCertain, label }` for one of the user's cases, or null. */
const requestCauseList = async ({ api, database }, body) => {
  const causeList = await postCauseListLookup(api, body);
  return { ...causeList, rows: await markOwnCases(database, causeList.rows.map(normalizeRow)), fetchedAt: Date.now() };
};

export const readPortalCauseList = (account, { pageHtml }) => requestCauseList(account, { pageHtml });

/** Fetches the list of the court in `selection`, which also has its `establishment` name and `kind`. */
export const fetchCourtCauseList = async (account, { selection, date }) => {
  const { establishment, court, kind } = selection;
  // The court is remembered even if eCourts is down, and a full disk does not keep the list from being read.
  await saveRecentCourt(account.database, selection).catch(console.warn);
  const causeList = await requestCauseList(account, { establishmentCode: establishment.code, courtNumber: court.number, date, kind });
  return { ...causeList, court: causeList.court || court.name, establishment: establishment.name, kind };
};
