import styled from 'styled-components/native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Stack from '../../components/Stack';
import { formatDate } from '../../utils/dates';

const formatSchedule = (status, nextHearing) => {
  if (status === 'disposed') return 'Disposed';
  return nextHearing ? formatDate(nextHearing) : 'Date awaited';
};

const DateConflictCard = ({ conflict, useFileDates }) => {
  const sides = [
    { label: 'In Peshi', text: formatSchedule(conflict.storedStatus, conflict.storedNextHearing), isUsed: !useFileDates },
    { label: 'In the file', text: formatSchedule(conflict.fileStatus, conflict.fileNextHearing), isUsed: useFileDates },
  ];
  return (
    <Card accessible>
      <AppText variant="smallBold" color="primary">
        {conflict.caseNumber}
      </AppText>
      <AppText variant="bodyBold" numberOfLines={2}>
        {conflict.title}
      </AppText>
      <Stack horizontal gap={8}>
        {sides.map(({ label, text, isUsed }) => (
          <Side key={label} $isUsed={isUsed}>
            <AppText variant="overline" color={isUsed ? 'primary' : 'textMuted'}>
              {isUsed ? `${label} · Used` : label}
            </AppText>
            <AppText variant="smallBold" color={isUsed ? 'primary' : 'textMuted'}>
              {text}
            </AppText>
          </Side>
        ))}
      </Stack>
    </Card>
  );
};

const Side = styled.View`
  flex: 1;
  align-self: stretch;
  margin-top: 8px;
  padding: 8px 10px;
  border-radius: 12px;
  background-color: ${({ theme, $isUsed }) => ($isUsed ? theme.colors.primarySoft : theme.colors.background)};
`;

export default DateConflictCard;
