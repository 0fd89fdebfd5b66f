import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import OfflineNotice from '../../components/OfflineNotice';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollBody from '../../components/ScrollBody';
import StackHeader from '../../components/StackHeader';
import TextField from '../../components/TextField';
import { useSessionActions, useUser } from '../../state/session';
import { useSyncStatus } from '../../state/syncStatus';
import { useToast } from '../../state/toast';
import { useFormAction } from '../../state/useAction';

const CONFIRMATION_WORD = 'DELETE';

const CONSEQUENCES = [
  { icon: BriefcaseBusiness, title: 'Your diary is erased', subtitle: 'Every case, note, client and file, from this phone and from Peshi.' },
  { icon: Users, title: 'Sharing ends at once', subtitle: 'Fellow advocates lose your cases, and client links stop working.' },
  { icon: MessageSquare, title: 'Clients stop hearing from you', subtitle: 'No more automated SMS or WhatsApp replies.' },
];

const DeleteAccountScreen = () => {
  const { email } = useUser();
  const { deleteAccount } = useSessionActions();
  const { isOnline } = useSyncStatus();
  const showToast = useToast();
  const [confirmation, setConfirmation] = useState('');
  const deletion = useFormAction(async () => {
    await deleteAccount();
    showToast('Your account has been deleted.');
  });
  const isConfirmed = confirmation.trim().toUpperCase() === CONFIRMATION_WORD;

  return (
    <Screen header={<StackHeader title="Delete account" subtitle={email} />}>
      <ScrollBody>
        <OfflineNotice message="Connect to delete your account." />
        <AppText color="textMuted">This can’t be undone. To keep a copy of your cases, choose Export in the Cases menu first.</AppText>
        <RowGroup>
          {CONSEQUENCES.map(({ icon, title, subtitle }) => (
            <ListRow key={title} leading={<IconTile icon={icon} tone="accent" />} title={title} subtitle={subtitle} />
          ))}
        </RowGroup>
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          value={confirmation}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={setConfirmation}
        />
        <ErrorBanner error={deletion.error} />
      </ScrollBody>
      <ScreenFooter>
        <Button
          fill
          label="Delete my account"
          variant="danger"
          disabled={!isConfirmed || !isOnline}
          isBusy={deletion.isPending}
          onPress={deletion.mutate}
        />
      </ScreenFooter>
    </Screen>
  );
};

export default DeleteAccountScreen;
