import { useEffect, useState } from 'react';
import { acknowledgeDateChange } from '../../services/cases';
import { useAccount } from '../../state/session';
import { useAction } from '../../state/useAction';

/**
 * Clears the badge that the case had when it was opened, and returns whether it had one.
 * A change that arrives while the screen is open keeps its badge, since nobody may be looking.
 */
export const useDateChangeAcknowledgement = (courtCase) => {
  const account = useAccount();
  const [openedCase] = useState(courtCase);
  const { mutate: acknowledge } = useAction((caseId) => acknowledgeDateChange(account, { caseId }));

  useEffect(() => {
    if (openedCase.dateChanged) acknowledge(openedCase.id);
  }, [openedCase, acknowledge]);

  return openedCase.dateChanged;
};
