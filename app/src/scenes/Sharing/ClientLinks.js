import Link from 'lucide-react-native/icons/link';
import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import { useRequireName } from '../../components/useRequireName';
import { createClientLink } from '../../services/shares';
import { useDevice } from '../../state/device';
import { useAccount } from '../../state/session';
import { useSyncStatus } from '../../state/syncStatus';
import { useAction } from '../../state/useAction';
import { buildLinkMessage } from '../../utils/clientMessage';
import { formatInstant, formatShortDate, getCourtDate } from '../../utils/dates';
import RevokeButton from './RevokeButton';
import ShareSection from './ShareSection';

const ClientLinks = ({ courtCase }) => {
  const account = useAccount();
  const { shareSheet } = useDevice();
  const { isOnline } = useSyncStatus();
  const requireName = useRequireName();
  const links = courtCase.shares.filter(({ kind }) => kind === 'client_link');

  const sendLink = async (getLink) => {
    const advocateName = await requireName();
    if (!advocateName) return;
    const { url } = await getLink();
    await shareSheet.shareText(buildLinkMessage(courtCase, { advocateName, url }));
  };
  const sendNewLink = useAction(() => sendLink(() => createClientLink(account, { caseId: courtCase.id })));
  const sendExistingLink = useAction((link) => sendLink(() => link));

  return (
    <ShareSection title="Client links" description="Anyone with the link sees the case header, hearings and next date. No notes or files.">
      {links.map((link) => (
        <ListRow
          key={link.id}
          leading={<IconTile icon={Link} />}
          title={`Link created ${formatShortDate(getCourtDate(link.createdAt))}`}
          subtitle={`${formatInstant(link.createdAt, 'h:mm a')} · Tap to send again`}
          onPress={() => sendExistingLink.mutate(link)}
          trailing={
            <RevokeButton
              caseId={courtCase.id}
              shareId={link.id}
              aria-label="Revoke link"
              question="Revoke this link?"
              consequence="It stops working now, for everyone who has it. You can create a new link later."
            />
          }
        />
      ))}
      <Button
        label="Create client link"
        icon={Link}
        variant="soft"
        size="compact"
        disabled={!isOnline}
        isBusy={sendNewLink.isPending}
        onPress={sendNewLink.mutate}
      />
    </ShareSection>
  );
};

export default ClientLinks;
