import styled from 'styled-components/native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Stack from '../../components/Stack';
import { formatDate } from '../../utils/dates';

const HearingEntry = ({ entry }) => (
  <Entry>
    <Rail>
      <Marker />
      <RailLine />
    </Rail>
    <Content fill gap={3}>
      <DateLine horizontal gap={12}>
        <AppText variant="bodyBold">{formatDate(entry.date)}</AppText>
        {Boolean(entry.listedFor) && <Badge label={entry.listedFor} />}
      </DateLine>
      {entry.business ? (
        <AppText selectable>{entry.business}</AppText>
      ) : (
        <AppText color="textMuted">{entry.isBusinessFetched ? 'No business recorded.' : 'Business not fetched yet.'}</AppText>
      )}
      {Boolean(entry.judge) && (
        <AppText variant="small" color="textMuted">
          {entry.judge}
        </AppText>
      )}
    </Content>
  </Entry>
);

const Entry = styled.View`
  flex-direction: row;
  gap: 16px;
`;

const Rail = styled.View`
  align-items: center;
  gap: 4px;
  padding-top: 4px;
`;

const Marker = styled.View`
  width: 12px;
  height: 12px;
  border-radius: 6px;
  background-color: ${({ theme }) => theme.colors.primary};
`;

const RailLine = styled.View`
  flex: 1;
  width: 2px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

const Content = styled(Stack)`
  padding-bottom: 16px;
`;

const DateLine = styled(Stack)`
  justify-content: space-between;
`;

export default HearingEntry;
