import LogOut from 'lucide-react-native/icons/log-out';
import ListRow from '../../components/ListRow';
import Spinner from '../../components/Spinner';
import { useConfirm } from '../../components/useConfirm';
import { countNoteDrafts } from '../../database/noteDrafts';
import { useSessionActions } from '../../state/session';
import { useSyncStatus } from '../../state/syncStatus';
import { useAction } from '../../state/useAction';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';
import { formatCount, joinParts } from '../../utils/text';

const PLAIN_QUESTION = {
  title: 'Sign out?',
  message: 'Your diary, calendar events and reminders leave this phone. They come back when you sign in again.',
  confirmLabel: 'Sign out',
  variant: 'filled',
};

const buildQuestion = ({ unsentCount, draftCount }) => {
  if (unsentCount + draftCount === 0) return PLAIN_QUESTION;
  const warnings = [
    unsentCount > 0 && 'Signing out removes your diary from this phone, and anything not synced is lost. Connect and sync first to keep it.',
    draftCount > 0 && `You will lose ${formatCount(draftCount, 'draft note')} that you have not saved.`,
  ];
  return {
    title: unsentCount > 0 ? `${formatCount(unsentCount, 'change')} not synced yet` : PLAIN_QUESTION.title,
    message: joinParts(warnings, ' '),
    confirmLabel: 'Sign out anyway',
  };
};

const SignOutRow = () => {
  const requestConfirmation = useConfirm();
  const { pendingMutationCount, failedMutationCount, unsentFileCount } = useSyncStatus();
  const { data: draftCount = 0 } = useDatabaseQuery(countNoteDrafts, {}, ['note_drafts']);
  const sessionActions = useSessionActions();
  const signOut = useAction(() => sessionActions.signOut());

  const confirmSignOut = async () => {
    const unsentCount = pendingMutationCount + failedMutationCount + unsentFileCount;
    if (await requestConfirmation(buildQuestion({ unsentCount, draftCount }))) signOut.mutate();
  };

  return <ListRow icon={LogOut} title="Sign out" trailing={signOut.isPending && <Spinner />} onPress={confirmSignOut} />;
};

export default SignOutRow;
