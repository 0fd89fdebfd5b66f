import { readLocalCases } from '../database/cases';
import { saveServerCases } from '../database/serverCases';
import { EMPTY_COURT_RECORD, isCaseFetched } from '../utils/caseFields';
import { pickFields } from '../utils/objects';

const COURT_FIELDS = Object.keys(EMPTY_COURT_RECORD);

/**
 * Stores cases that the server sent. The server knows only the CNR of a case when eCourts was down at the create, or after a restore;
 * the court record that the phone already shows is then kept until the server has fetched its own.
 */
export const storeServerCases = async (tx, cases) => {
  const unfetchedIds = cases.filter((courtCase) => !isCaseFetched(courtCase)).map(({ id }) => id);
  const localCases = await readLocalCases(tx, unfetchedIds);
  const courtRecordsById = new Map(localCases.map((courtCase) => [courtCase.id, pickFields(courtCase, COURT_FIELDS)]));
  const mergedCases = cases.map((courtCase) => ({ ...courtCase, ...courtRecordsById.get(courtCase.id) }));
  await saveServerCases(tx, mergedCases);
};
