import { acceptCourtDate } from '../../services/adjournments';
import { useAccount } from '../../state/session';
import { useToast } from '../../state/toast';
import { useAction } from '../../state/useAction';
import { formatNearDate, getToday } from '../../utils/dates';

/** Returns the action that replaces the advocate's date with the court's. */
export const useCourtDateAcceptance = (courtCase) => {
  const account = useAccount();
  const showToast = useToast();

  return useAction(async () => {
    await acceptCourtDate(account, { caseId: courtCase.id });
    showToast(`Using the eCourts date, ${formatNearDate(courtCase.nextHearing, getToday())}.`);
  });
};
