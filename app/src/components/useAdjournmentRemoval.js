import { removeAdjournment } from '../services/adjournments';
import { useAccount } from '../state/session';
import { useToast } from '../state/toast';
import { useAction } from '../state/useAction';
import { formatDate, getToday } from '../utils/dates';
import { getEffectiveNextHearing, getUpcomingDate } from '../utils/effectiveNextHearing';
import { useConfirm } from './useConfirm';

const describeRemoval = (courtCase, hearingDate) => {
  const adjournments = courtCase.adjournments.filter((adjournment) => adjournment.hearingDate !== hearingDate);
  const remainingDate = getUpcomingDate(getEffectiveNextHearing({ ...courtCase, adjournments }), getToday());
  return remainingDate ? `The next date goes back to ${formatDate(remainingDate)}.` : 'The case moves to Date awaited until it gets a new date.';
};

/** Returns the action that asks for confirmation, removes `adjournment` and calls `onRemoved`. */
export const useAdjournmentRemoval = (courtCase, adjournment, onRemoved) => {
  const account = useAccount();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  return useAction(async () => {
    const { hearingDate, nextDate } = adjournment;
    const isConfirmed = await requestConfirmation({
      title: `Remove ${formatDate(nextDate)}?`,
      message: describeRemoval(courtCase, hearingDate),
      confirmLabel: 'Remove date',
    });
    if (!isConfirmed) return;
    await removeAdjournment(account, { caseId: courtCase.id, hearingDate });
    showToast('Your date is removed.');
    onRemoved?.();
  });
};
