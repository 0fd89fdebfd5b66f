import { formatCaseNumber } from '../../utils/caseText';
import { formatDate, formatShortDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';

const joinLines = (lines) => joinParts(lines, '\n');

const DESCRIBERS = {
  createCase: ({ payload }) => ({ title: 'New case', content: joinParts([payload.petitioner, payload.respondent], ' vs ') }),
  updateCase: ({ payload }) =>
    payload.cnr
      ? { title: 'CNR linked', content: payload.cnr }
      : { title: 'Case details', content: joinLines([payload.label, payload.officeFileNumber, payload.representedParty, payload.remarks]) },
  deleteCase: ({ payload }) => ({ title: `${formatCaseNumber(payload)} deleted` }),
  saveNote: ({ recordKey, payload }) => ({
    title: `${payload.text ? 'Note' : 'Note removed'} for ${formatShortDate(recordKey)}`,
    content: payload.text,
  }),
  saveAdjournment: ({ payload }) => ({ title: 'Next date', content: joinParts([formatDate(payload.nextDate), payload.purpose]) }),
  deleteAdjournment: () => ({ title: 'Next date removed' }),
  saveClient: ({ payload }) => ({ title: 'Client', content: joinLines([payload.name, payload.mobile, payload.email, payload.notes]) }),
  deleteClient: () => ({ title: 'Client removed' }),
  updateUser: () => ({ title: 'Your settings' }),
};

/** Returns the `title` of an outbox mutation and the `content` that the user entered, which they can copy before discarding it. */
export const describeMutation = (mutation) => DESCRIBERS[mutation.type](mutation);
