import { useRequireName } from '../../components/useRequireName';
import { useOpenOverlay } from '../../state/overlays';
import NotifyClientSheet from './NotifyClientSheet';

/** Returns the function that opens Notify client. */
export const useNotifyClient = (courtCase) => {
  const openOverlay = useOpenOverlay();
  const requireName = useRequireName();

  return async () => {
    if (await requireName()) openOverlay(NotifyClientSheet, { initialCase: courtCase });
  };
};
