import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import MonthCalendar from '../../components/MonthCalendar';
import Touchable from '../../components/Touchable';
import { useToday } from '../../state/useToday';
import { addDays, addMonths, formatDate, isSameYear } from '../../utils/dates';
import AgendaMenuButton from './AgendaMenuButton';
import WeekStrip from './WeekStrip';

// On a narrower screen, "September" does not fit beside the four buttons.
const FULL_MONTH_NAME_MIN_WIDTH = 380;

/** The week of `date`, which opens to its month. */
const AgendaHeader = ({ date, onSelectDate }) => {
  const navigation = useNavigation();
  const today = useToday();
  const [isMonthOpen, setIsMonthOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const hasFullMonthName = isSameYear(date, today) && width / fontScale >= FULL_MONTH_NAME_MIN_WIDTH;
  const periodName = isMonthOpen ? 'month' : 'week';

  const pagePeriod = (periodCount) => onSelectDate(isMonthOpen ? addMonths(date, periodCount) : addDays(date, 7 * periodCount));
  const selectMonthDay = (newDate) => {
    setIsMonthOpen(false);
    onSelectDate(newDate);
  };

  return (
    <Frame>
      <TitleLine>
        <MonthToggle aria-label={formatDate(date, 'MMMM YYYY')} aria-expanded={isMonthOpen} onPress={() => setIsMonthOpen(!isMonthOpen)}>
          <MonthName variant="title" color="onHeader" numberOfLines={1} adjustsFontSizeToFit>
            {formatDate(date, hasFullMonthName ? 'MMMM' : 'MMM YYYY')}
          </MonthName>
          <AppIcon icon={isMonthOpen ? ChevronUp : ChevronDown} color="onHeader" />
        </MonthToggle>
        <IconButton icon={ChevronLeft} label={`Previous ${periodName}`} onPress={() => pagePeriod(-1)} />
        <IconButton icon={ChevronRight} label={`Next ${periodName}`} onPress={() => pagePeriod(1)} />
        <IconButton icon={Share2} label="Share cause list" onPress={() => navigation.navigate('PersonalCauseList', { date })} />
        <AgendaMenuButton date={date} />
      </TitleLine>
      {isMonthOpen ? (
        <MonthFrame>
          <MonthCalendar surface="header" month={date} selectedDate={date} onSelect={selectMonthDay} onPage={pagePeriod} />
        </MonthFrame>
      ) : (
        <WeekStrip selectedDate={date} onSelect={onSelectDate} onPage={pagePeriod} />
      )}
    </Frame>
  );
};

const Frame = styled.View`
  gap: 4px;
  padding: 4px 0 12px;
`;

const TitleLine = styled.View`
  flex-direction: row;
  padding: 0 4px 0 16px;
`;

const MonthToggle = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 4px;
`;

const MonthName = styled(AppText)`
  flex-shrink: 1;
`;

const MonthFrame = styled.View`
  padding: 0 16px;
`;

export default AgendaHeader;
