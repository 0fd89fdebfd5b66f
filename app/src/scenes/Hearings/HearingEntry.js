import styled from 'styled-components/native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import ExpandableText from '../../components/ExpandableText';
import Stack from '../../components/Stack';
import { formatStage, toTitleCase } from '../../utils/courtText';
import { formatDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import AdjournmentCard from './AdjournmentCard';
import HearingNotes from './HearingNotes';

const HearingEntry = ({ courtCase, entry }) => (
  <Entry>
    <Rail>
      <Marker $isFilled={entry.isCourtRecord} />
      <RailLine />
    </Rail>
    <Content fill gap={6}>
      <Stack gap={3}>
        <DateLine horizontal gap={12}>
          <HearingDate variant="bodyBold">{formatDate(entry.date)}</HearingDate>
          {Boolean(entry.listedFor) && <Badge label={formatStage(entry.listedFor)} />}
        </DateLine>
        {entry.businessTexts.map((text) => (
          <ExpandableText key={text} text={text} />
        ))}
        <AppText variant="small" color="textMuted">
          {joinParts([entry.description, ...entry.judges.map(toTitleCase)], '\n')}
        </AppText>
      </Stack>
      {entry.adjournment && <AdjournmentCard courtCase={courtCase} adjournment={entry.adjournment} />}
      <HearingNotes courtCase={courtCase} hearingDate={entry.date} note={entry.note} draft={entry.draft} />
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
  border-width: 2px;
  border-color: ${({ theme }) => theme.colors.primary};
  background-color: ${({ theme, $isFilled }) => ($isFilled ? theme.colors.primary : theme.colors.background)};
`;

const RailLine = styled.View`
  flex: 1;
  width: 2px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

const Content = styled(Stack)`
  padding-bottom: 14px;
`;

const DateLine = styled(Stack)`
  justify-content: space-between;
`;

const HearingDate = styled(AppText)`
  flex-shrink: 0;
`;

export default HearingEntry;
