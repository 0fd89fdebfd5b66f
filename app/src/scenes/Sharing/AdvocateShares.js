import UserPlus from 'lucide-react-native/icons/user-plus';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import { useRequireName } from '../../components/useRequireName';
import { useOpenOverlay } from '../../state/overlays';
import { useSyncStatus } from '../../state/syncStatus';
import { formatShortDate, getCourtDate } from '../../utils/dates';
import AdvocateShareSheet from './AdvocateShareSheet';
import RevokeButton from './RevokeButton';
import ShareSection from './ShareSection';

const AdvocateShares = ({ courtCase }) => {
  const { isOnline } = useSyncStatus();
  const openOverlay = useOpenOverlay();
  const requireName = useRequireName();
  const shares = courtCase.shares.filter(({ kind }) => kind === 'advocate');

  const openShareSheet = async () => {
    if (await requireName()) openOverlay(AdvocateShareSheet, { courtCase });
  };

  return (
    <ShareSection
      title="Fellow advocates"
      description="They can read the court record, your hearing notes and files. They can’t see your clients or change anything.">
      {shares.map(({ id, granteeEmail, createdAt }) => (
        <ListRow
          key={id}
          leading={<Avatar name={granteeEmail} />}
          title={granteeEmail}
          subtitle={`Shared ${formatShortDate(getCourtDate(createdAt))}`}
          trailing={
            <RevokeButton
              caseId={courtCase.id}
              shareId={id}
              aria-label={`Revoke share with ${granteeEmail}`}
              question="Revoke this share?"
              consequence={`${granteeEmail} loses access now. The case and its files leave their phone when it next connects.`}
            />
          }
        />
      ))}
      <Button label="Share with an advocate" icon={UserPlus} variant="soft" size="compact" disabled={!isOnline} onPress={openShareSheet} />
    </ShareSection>
  );
};

export default AdvocateShares;
