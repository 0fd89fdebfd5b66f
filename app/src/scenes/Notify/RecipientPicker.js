import Avatar from '../../components/Avatar';
import ListRow from '../../components/ListRow';
import MenuSheet from '../../components/MenuSheet';
import { useOpenOverlay } from '../../state/overlays';
import { formatMobile } from '../../utils/mobile';

const RecipientPicker = ({ clients, client, channel, onChange }) => {
  const openOverlay = useOpenOverlay();

  const openClientMenu = () => {
    const items = clients.map(({ id, name, mobile }) => ({
      label: name,
      description: formatMobile(mobile),
      isSelected: id === client.id,
      onPress: () => onChange(id),
    }));
    openOverlay(MenuSheet, { title: 'Choose a client', items });
  };
  const buttonProps = clients.length > 1 && { accessibilityHint: 'Choose another client', onPress: openClientMenu };

  return (
    <ListRow
      leading={<Avatar name={client.name} />}
      title={client.name}
      subtitle={channel === 'email' ? client.email : formatMobile(client.mobile)}
      {...buttonProps}
    />
  );
};

export default RecipientPicker;
