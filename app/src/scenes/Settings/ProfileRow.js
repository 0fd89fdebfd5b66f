import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import ListRow from '../../components/ListRow';
import NameSheet from '../../components/NameSheet';
import { useOpenOverlay } from '../../state/overlays';
import { useUser } from '../../state/session';

const ProfileRow = () => {
  const { name, email } = useUser();
  const openOverlay = useOpenOverlay();
  return (
    <ListRow leading={<Avatar name={name || email} />} title={name || 'Add your name'} onPress={() => openOverlay(NameSheet)}>
      <AppText variant="small" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
        {email}
      </AppText>
    </ListRow>
  );
};

export default ProfileRow;
