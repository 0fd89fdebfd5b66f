import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { sendMessage } from '../../services/messages';
import { useAccount } from '../../state/session';
import { useFormAction } from '../../state/useAction';

/** A draft keeps its id until the server confirms it, so that a retry after a lost response does not send it twice. */
export const useSendMessage = () => {
  const account = useAccount();
  const [unconfirmedIds] = useState(() => new Map());

  return useFormAction(async (draft) => {
    const draftKey = JSON.stringify(draft);
    if (!unconfirmedIds.has(draftKey)) unconfirmedIds.set(draftKey, createUuid());
    await sendMessage(account, { ...draft, messageId: unconfirmedIds.get(draftKey) });
    unconfirmedIds.delete(draftKey);
  });
};
