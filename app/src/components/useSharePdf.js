import { sharePdf } from '../services/documents/shareDocument';
import { useAccount } from '../state/session';
import { useAction } from '../state/useAction';
import { useRequireName } from './useRequireName';

/** Returns the action that shares the result of `buildPdf(advocateName)`. It asks for the name first if the account has none. */
export const useSharePdf = (buildPdf) => {
  const account = useAccount();
  const requireName = useRequireName();
  return useAction(async () => {
    const advocateName = await requireName();
    if (advocateName) await sharePdf(account, await buildPdf(advocateName));
  });
};
