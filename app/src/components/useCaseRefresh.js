import { useNavigation } from '@react-navigation/native';
import { getUser } from '../database/user';
import { refreshCaseWithoutBanner } from '../services/reminders/reminders';
import { useAccount } from '../state/session';
import { useToast } from '../state/toast';
import { useAction } from '../state/useAction';
import { describeRefreshResult } from '../utils/refreshResult';
import { useConfirm } from './useConfirm';

const SCOPES = {
  record: { portalRoute: 'PortalRefresh' },
  business: { portalRoute: 'PortalBusiness', unchangedText: 'Asked eCourts. The business appears here as it arrives.' },
};

const PORTAL_OFFER = {
  title: 'eCourts isn’t responding',
  message: 'What you saved is kept. Its website may still work, with one CAPTCHA.',
  confirmLabel: 'Check on eCourts',
  cancelLabel: 'Not now',
  variant: 'filled',
};

const hasCourtSource = async ({ database }) => (await getUser(database)).capabilities.courtSource;

/** Returns the action that reads the case's court record again: from the server's source, or else on the portal. */
export const useCaseRefresh = (courtCase, scope = 'record') => {
  const { portalRoute, unchangedText } = SCOPES[scope];
  const account = useAccount();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  const openPortal = () => navigation.navigate(portalRoute, { caseId: courtCase.id });

  const reportResult = (refreshedCase) => {
    const { syncError } = refreshedCase;
    if (!syncError) showToast(describeRefreshResult(courtCase, refreshedCase, unchangedText));
    else if (syncError === 'not_found') showToast('No case found for this CNR. What you saved is kept.', { isError: true });
    else if (navigation.isFocused()) requestConfirmation(PORTAL_OFFER).then((isConfirmed) => isConfirmed && openPortal());
    else showToast('eCourts isn’t responding. What you saved is kept.', { isError: true });
  };

  return useAction(async () => {
    if (!(await hasCourtSource(account))) return openPortal();
    const refreshedCase = await refreshCaseWithoutBanner(account, { caseId: courtCase.id });
    // A server that lost its source since the previous sync answers with the unchanged case.
    return (await hasCourtSource(account)) ? reportResult(refreshedCase) : openPortal();
  });
};
