import { useOpenOverlay } from '../state/overlays';
import Dialog from './Dialog';

/** Returns `requestConfirmation({ title, message, confirmLabel, variant })`, which resolves to true when the user confirms. */
export const useConfirm = () => {
  const openOverlay = useOpenOverlay();
  return async ({ confirmLabel, variant = 'danger', ...dialogProps }) => {
    const answer = await openOverlay(Dialog, { ...dialogProps, actions: [{ label: confirmLabel, value: true, variant }] });
    return answer === true;
  };
};
