import { useState } from 'react';
import styled from 'styled-components/native';
import AppText from '../../components/AppText';
import Sheet from '../../components/Sheet';
import { useUser } from '../../state/session';
import { useToday } from '../../state/useToday';
import { listUnnotifiedClients } from '../../utils/autoSms';
import { buildClientMessage } from '../../utils/clientMessage';
import { getUpcomingDate } from '../../utils/effectiveNextHearing';
import ChannelPicker from './ChannelPicker';
import MessageActions from './MessageActions';
import MessageStatus from './MessageStatus';
import RecipientPicker from './RecipientPicker';

const MessageComposer = ({ courtCase, onEditClient, onClose }) => {
  const user = useUser();
  const today = useToday();
  const [clientId, setClientId] = useState(() => (listUnnotifiedClients(courtCase)[0] ?? courtCase.clients[0]).id);
  const [selectedChannel, setSelectedChannel] = useState('sms');

  const client = courtCase.clients.find(({ id }) => id === clientId) ?? courtCase.clients[0];
  const channel = client.email ? selectedChannel : 'sms';
  const isOwnSms = channel === 'sms' && !user.capabilities.sms;
  const draft = {
    caseId: courtCase.id,
    clientId: client.id,
    channel,
    recipient: channel === 'email' ? client.email : client.mobile,
    nextHearing: getUpcomingDate(courtCase, today),
    text: buildClientMessage(courtCase, { user, today, isGatewaySms: channel === 'sms' && !isOwnSms }),
  };

  return (
    <Sheet title="Notify client" gap={12} footer={<MessageActions draft={draft} mobile={client.mobile} isOwnSms={isOwnSms} />} onClose={onClose}>
      <RecipientPicker clients={courtCase.clients} client={client} channel={channel} onChange={setClientId} />
      <ChannelPicker client={client} channel={channel} onChange={setSelectedChannel} onAddEmail={() => onEditClient(client.id)} />
      <Bubble>
        <AppText selectable>{draft.text}</AppText>
      </Bubble>
      <MessageStatus courtCase={courtCase} client={client} />
    </Sheet>
  );
};

const Bubble = styled.View`
  padding: 12px 14px;
  border-radius: 16px 16px 4px 16px;
  background-color: ${({ theme }) => theme.colors.primarySoft};
`;

export default MessageComposer;
