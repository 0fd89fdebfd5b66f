import { useState } from 'react';
import { getNote, saveNoteDraft } from '../services/notes';
import { useAccount } from './session';

const buildInitialDraft = ({ courtCase, hearingDate, drafts }) => {
  const { text } = getNote(courtCase, hearingDate);
  const storedDraft = drafts.find((draft) => draft.hearingDate === hearingDate);
  return { hearingDate, text, baseText: text, ...storedDraft };
};

/**
 * Keeps the text of a note field in the database as it is typed, so that it outlives the process.
 * `initial` is the `{caseId, hearingDate, text, baseText}` to start from, and `error` is the failure of the last write.
 */
export const useNoteDraft = ({ courtCase, hearingDate, drafts }) => {
  const account = useAccount();
  const [openedDraft] = useState(() => buildInitialDraft({ courtCase, hearingDate, drafts }));
  const [error, setError] = useState(null);
  // A queued case gets another id when the server already has its CNR.
  const initial = { ...openedDraft, caseId: courtCase.id };

  const storeText = (text) => saveNoteDraft(account, { ...initial, text }).then(() => setError(null), setError);

  return { initial, error, storeText };
};
