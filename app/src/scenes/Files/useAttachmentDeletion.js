import { useConfirm } from '../../components/useConfirm';
import { deleteAttachment } from '../../services/attachments';
import { useAccount } from '../../state/session';
import { useToast } from '../../state/toast';
import { useAction } from '../../state/useAction';

/** Returns the action that deletes `attachment` once the user has confirmed `question`. */
export const useAttachmentDeletion = (attachment, question) => {
  const account = useAccount();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  return useAction(async () => {
    const message = `${attachment.name} is removed from this case, for everyone who can see it. This can’t be undone.`;
    if (!(await requestConfirmation({ ...question, message }))) return;
    await deleteAttachment(account, { attachmentId: attachment.id });
    showToast('File removed.');
  });
};
