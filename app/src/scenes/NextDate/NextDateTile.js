import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import styled from 'styled-components/native';
import DateBlock from '../../components/DateBlock';
import IconTile from '../../components/IconTile';
import Touchable from '../../components/Touchable';
import { useOpenOverlay } from '../../state/overlays';
import { useToday } from '../../state/useToday';
import { formatCaseNumber } from '../../utils/caseText';
import { formatDate, isSameYear } from '../../utils/dates';
import NextDateSheet from './NextDateSheet';

/** The end of a list row: `nextDate`, or an icon while there is none. For the owner it is the button that opens the Next date sheet. */
const NextDateTile = ({ courtCase, nextDate }) => {
  const openOverlay = useOpenOverlay();
  const today = useToday();
  const dateBlock = nextDate ? <DateBlock date={nextDate} caption="Next" showYear={!isSameYear(nextDate, today)} /> : null;
  if (courtCase.role !== 'owner') return dateBlock && <Frame>{dateBlock}</Frame>;

  const caseNumber = formatCaseNumber(courtCase);
  const label = nextDate ? `Change next date of ${caseNumber}, now ${formatDate(nextDate)}` : `Enter next date for ${caseNumber}`;
  return (
    <Frame as={Touchable} aria-label={label} onPress={() => openOverlay(NextDateSheet, { caseId: courtCase.id })}>
      {dateBlock ?? <IconTile icon={CalendarPlus} />}
    </Frame>
  );
};

const Frame = styled.View`
  align-self: stretch;
  align-items: center;
  justify-content: center;
  min-width: 60px;
  margin-left: -8px;
  padding-right: 8px;
`;

export default NextDateTile;
