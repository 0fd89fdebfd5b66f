import { findRecord } from '../database/applyMutation';
import { getActiveAdjournment, getAdjournmentTarget } from '../utils/adjournmentTarget';
import { getToday } from '../utils/dates';
import { getLatestAdjournment, getOverriddenCourtDate } from '../utils/effectiveNextHearing';
import { commitEdit, editCase, editCases, enqueueEdit, readOwnCase } from './edits';
import { enqueueNoteText } from './notes';

/** Returns the mutation that saves an adjournment. Saving records the court's current date, which the advocate's date then overrides. */
export const buildAdjournmentMutation = (courtCase, { hearingDate, nextDate, purpose, kind }, isResolved = false) => ({
  type: 'saveAdjournment',
  recordKey: hearingDate,
  payload: { nextDate, purpose, kind, replacedCourtDate: courtCase.nextHearing, isResolved },
});

/** Makes `nextDate` the case's effective date. `note`, as `saveNote` takes it, is saved in the same transaction. */
export const saveAdjournment = (account, { caseId, note, ...fields }) =>
  commitEdit(account, async (tx) => {
    const courtCase = await readOwnCase(tx, caseId);
    const adjournment = { ...getAdjournmentTarget(courtCase, getToday()), purpose: '', ...fields };
    await enqueueEdit(account, tx, courtCase, buildAdjournmentMutation(courtCase, adjournment));
    if (note) await enqueueNoteText(account, tx, note);
  });

export const removeAdjournment = (account, { caseId, hearingDate }) =>
  editCase(account, caseId, () => ({ type: 'deleteAdjournment', recordKey: hearingDate, payload: {} }));

/** Gives every case of `caseIds` the date `nextDate`. Each keeps the purpose that the advocate had entered. */
export const moveDay = (account, { caseIds, nextDate }) => {
  const hearingDate = getToday();
  return editCases(account, caseIds, (courtCase) => {
    // A case that was already heard today stays on today's list.
    const kind = findRecord(courtCase, 'adjournments', hearingDate)?.kind ?? 'moved';
    const purpose = getActiveAdjournment(courtCase)?.purpose ?? '';
    return buildAdjournmentMutation(courtCase, { hearingDate, nextDate, purpose, kind });
  });
};

// A pull can settle the question while the prompt is on screen.
const hasTwoDates = (courtCase) => courtCase.nextDateSource === 'conflict' || getOverriddenCourtDate(courtCase, getToday()) !== null;

const resolveConflict = (account, caseId, { isResolved }) =>
  editCase(account, caseId, (courtCase) =>
    hasTwoDates(courtCase) ? buildAdjournmentMutation(courtCase, getLatestAdjournment(courtCase), isResolved) : null
  );

/** "Use eCourts date" */
export const acceptCourtDate = (account, { caseId }) => resolveConflict(account, caseId, { isResolved: true });

/** "Keep mine" */
export const keepAdvocateDate = (account, { caseId }) => resolveConflict(account, caseId, { isResolved: false });
