import styled from 'styled-components/native';
import AppText from '../../components/AppText';
import LinkButton from '../../components/LinkButton';
import SegmentedControl from '../../components/SegmentedControl';
import Stack from '../../components/Stack';

const ChannelPicker = ({ client, channel, onChange, onAddEmail }) => {
  const options = [
    { value: 'sms', label: 'SMS' },
    { value: 'email', label: 'Email', disabled: !client.email },
  ];

  return (
    <Stack gap={4}>
      <SegmentedControl label="Send by" options={options} value={channel} onChange={onChange} />
      {!client.email && (
        <EmailHint horizontal gap={4}>
          <AppText variant="small" color="textMuted">
            No email saved for this client.
          </AppText>
          <LinkButton label="Add email" onPress={onAddEmail} />
        </EmailHint>
      )}
    </Stack>
  );
};

const EmailHint = styled(Stack)`
  flex-wrap: wrap;
`;

export default ChannelPicker;
