import LogOut from 'lucide-react-native/icons/log-out';
import ListRow from '../../components/ListRow';
import Spinner from '../../components/Spinner';
import { useConfirm } from '../../components/useConfirm';
import { useSessionActions } from '../../state/session';
import { useSyncStatus } from '../../state/syncStatus';
import { useAction } from '../../state/useAction';
import { formatCount } from '../../utils/text';

const buildQuestion = (unsentCount) =>
  unsentCount > 0
    ? {
        title: `${formatCount(unsentCount, 'change')} not synced yet`,
        message: 'Signing out removes your diary from this phone, and anything not synced is lost. Connect and sync first to keep it.',
        confirmLabel: 'Sign out anyway',
      }
    : {
        title: 'Sign out?',
        message: 'Your diary, calendar events and reminders leave this phone. They come back when you sign in again.',
        confirmLabel: 'Sign out',
        variant: 'filled',
      };

const SignOutRow = () => {
  const requestConfirmation = useConfirm();
  const { pendingMutationCount, failedMutationCount, unsentFileCount } = useSyncStatus();
  const sessionActions = useSessionActions();
  const signOut = useAction(() => sessionActions.signOut());

  const confirmSignOut = async () => {
    if (await requestConfirmation(buildQuestion(pendingMutationCount + failedMutationCount + unsentFileCount))) signOut.mutate();
  };

  return <ListRow icon={LogOut} title="Sign out" trailing={signOut.isPending && <Spinner />} onPress={confirmSignOut} />;
};

export default SignOutRow;
