import { refreshCase } from '../../services/cases';
import { useAccount } from '../../state/session';
import { useToast } from '../../state/toast';
import { useAction } from '../../state/useAction';

const FAILURE_MESSAGES = {
  not_found: 'No case found for this CNR. What you saved is kept.',
  unavailable: 'eCourts isn’t responding. What you saved is kept.',
};

/** Returns the action that reads the case's court record again and reports the result. */
export const useCaseRefresh = (courtCase) => {
  const account = useAccount();
  const showToast = useToast();
  return useAction(async () => {
    const { syncError } = await refreshCase(account, { caseId: courtCase.id });
    if (syncError) showToast(FAILURE_MESSAGES[syncError], { isError: true });
    else showToast('Up to date with eCourts.');
  });
};
