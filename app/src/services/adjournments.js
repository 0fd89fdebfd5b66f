import { findRecord } from '../database/applyMutation';
import { getToday } from '../utils/dates';
import { getLatestAdjournment, getListedDates } from '../utils/effectiveNextHearing';
import { editCase, editCases } from './edits';

/** Returns the mutation that saves an adjournment. Saving records the court's current date, which the advocate's date then overrides. */
export const buildAdjournmentMutation = (courtCase, { hearingDate, nextDate, purpose, kind }, isResolved = false) => ({
  type: 'saveAdjournment',
  recordKey: hearingDate,
  payload: { nextDate, purpose, kind, replacedCourtDate: courtCase.nextHearing, isResolved },
});

/** Saves the date that the judge gave on `hearingDate`. `kind` defaults to 'heard' when the case is listed on that day. */
export const saveAdjournment = (account, { caseId, nextDate, hearingDate = getToday(), purpose = '', kind }) =>
  editCase(account, caseId, (courtCase) => {
    const defaultKind = getListedDates(courtCase).includes(hearingDate) ? 'heard' : 'moved';
    return buildAdjournmentMutation(courtCase, { hearingDate, nextDate, purpose, kind: kind ?? defaultKind });
  });

export const removeAdjournment = (account, { caseId, hearingDate }) =>
  editCase(account, caseId, () => ({ type: 'deleteAdjournment', recordKey: hearingDate, payload: {} }));

/** Gives every case of `caseIds` the date `nextDate`. Without `purpose`, each keeps the purpose that the advocate had entered. */
export const moveDay = (account, { caseIds, nextDate, purpose }) => {
  const hearingDate = getToday();
  return editCases(account, caseIds, (courtCase) => {
    // A case that was already heard today stays on today's list.
    const kind = findRecord(courtCase, 'adjournments', hearingDate)?.kind ?? 'moved';
    const currentPurpose = courtCase.nextDateSource === 'advocate' ? getLatestAdjournment(courtCase).purpose : '';
    return buildAdjournmentMutation(courtCase, { hearingDate, nextDate, purpose: purpose || currentPurpose, kind });
  });
};

const resolveConflict = (account, caseId, { isResolved }) =>
  editCase(account, caseId, (courtCase) =>
    courtCase.nextDateSource === 'conflict' ? buildAdjournmentMutation(courtCase, getLatestAdjournment(courtCase), isResolved) : null
  );

/** "Use eCourts date" */
export const acceptCourtDate = (account, { caseId }) => resolveConflict(account, caseId, { isResolved: true });

/** "Keep mine" */
export const keepAdvocateDate = (account, { caseId }) => resolveConflict(account, caseId, { isResolved: false });
