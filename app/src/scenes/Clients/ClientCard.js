import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import styled from 'styled-components/native';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Stack from '../../components/Stack';
import { useDevice } from '../../state/device';
import { useAction } from '../../state/useAction';
import { formatMobile } from '../../utils/mobile';
import { joinParts } from '../../utils/text';

const ClientCard = ({ client, onEdit }) => {
  const { links } = useDevice();
  const call = useAction(() => links.openDialer(client.mobile));
  const chat = useAction(() => links.openWhatsApp(client.mobile));
  const contactLines = joinParts([formatMobile(client.mobile), client.email, client.botOptIn && 'WhatsApp bot on'], '\n');

  return (
    <Surface>
      <ListRow leading={<Avatar name={client.name} />} title={client.name} subtitle={contactLines} onPress={onEdit} />
      <Footer gap={10}>
        {Boolean(client.notes) && (
          <AppText variant="small" numberOfLines={3}>
            {client.notes}
          </AppText>
        )}
        <Stack horizontal gap={8}>
          <Button fill size="compact" variant="soft" icon={Phone} label="Call" aria-label={`Call ${client.name}`} onPress={call.mutate} />
          <Button
            fill
            size="compact"
            variant="soft"
            icon={MessageCircle}
            label="WhatsApp"
            aria-label={`WhatsApp ${client.name}`}
            onPress={chat.mutate}
          />
        </Stack>
      </Footer>
    </Surface>
  );
};

const Surface = styled(Card)`
  padding: 0;
`;

const Footer = styled(Stack)`
  padding: 0 14px 12px;
`;

export default ClientCard;
