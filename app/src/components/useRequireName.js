import { useOpenOverlay } from '../state/overlays';
import { useUser } from '../state/session';
import NameSheet from './NameSheet';

/** Returns `requireName()`, which resolves to the advocate's name, asking for it if there is none, or to undefined if they decline. */
export const useRequireName = () => {
  const user = useUser();
  const openOverlay = useOpenOverlay();
  return async () => user.name || openOverlay(NameSheet);
};
