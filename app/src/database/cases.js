import { listUnnotifiedClients } from '../utils/autoSms';
import { isCaseFetched } from '../utils/caseFields';
import { getEffectiveNextHearing, getLastHeardDate } from '../utils/effectiveNextHearing';
import { applyMutation, buildQueuedCase } from './applyMutation';
import { parseListRow } from './caseList';
import { listCaseMutations } from './outbox';
import { getServerCases } from './serverCases';
import { getSyncValue } from './syncState';

const addDerivedFields = (storedCase) => {
  const courtCase = { ...storedCase, ...getEffectiveNextHearing(storedCase), isFetched: isCaseFetched(storedCase) };
  return { ...courtCase, lastHeardDate: getLastHeardDate(courtCase), hasUnnotifiedClient: listUnnotifiedClients(courtCase).length > 0 };
};

/** Returns the cases as the user sees them: the server's copy of each, with its mutations applied in order. Deleted cases are left out. */
export const readLocalCases = async (tx, caseIds) => {
  const casesById = await getServerCases(tx, caseIds);
  const user = await getSyncValue(tx, 'user');
  for (const mutation of await listCaseMutations(tx, caseIds)) {
    const courtCase = casesById.get(mutation.caseId);
    const isQueuedCase = !courtCase && mutation.type === 'createCase';
    casesById.set(mutation.caseId, isQueuedCase ? buildQueuedCase(mutation, user) : applyMutation(courtCase, mutation));
  }
  return [...casesById.values()].filter(Boolean).map(addDerivedFields);
};

/** Records that the queued case `caseId` turned out to be, or was replaced by, the case `replacementId`. */
export const saveCaseAlias = async (tx, caseId, replacementId) => {
  await tx.query('UPDATE case_aliases SET case_id = ? WHERE case_id = ?', [replacementId, caseId]);
  await tx.query('INSERT OR REPLACE INTO case_aliases (id, case_id) VALUES (?, ?)', [caseId, replacementId]);
};

/** Returns the current id of the case that was created as `caseId`. */
export const resolveCaseId = async (database, caseId) => {
  const [alias] = await database.query('SELECT case_id FROM case_aliases WHERE id = ?', [caseId]);
  return alias?.case_id ?? caseId;
};

/** `getCase` inside a transaction. */
export const readLocalCase = async (tx, caseId) => {
  const [courtCase] = await readLocalCases(tx, [await resolveCaseId(tx, caseId)]);
  return courtCase ?? null;
};

/** Returns the whole case with its unsent edits, or null. */
export const getCase = (database, { caseId }) => database.transaction((tx) => readLocalCase(tx, caseId));

/** Returns the list row of the user's own case with `cnr`, or null. */
export const findOwnCaseByCnr = async (database, { cnr }) => {
  const [row] = await database.query("SELECT header FROM cases WHERE role = 'owner' AND cnr = ?", [cnr]);
  return row ? parseListRow(row) : null;
};
