import styled from 'styled-components/native';
import { useToday } from '../state/useToday';
import { formatDate, isSunday } from '../utils/dates';
import { formatCount, joinParts } from '../utils/text';
import AppText from './AppText';
import Touchable from './Touchable';

const BUSY_DAY_CASE_COUNT = 20;
// Seven cells share the width of the screen, so their text cannot grow further.
const MAX_FONT_SCALE = 1.2;

const SURFACES = {
  body: { selection: 'primary', selectedText: 'onPrimary', text: 'text', mutedText: 'textMuted', busyText: 'accent', todayOutline: 'primary' },
  header: {
    selection: 'headerSelected',
    selectedText: 'primary',
    text: 'onHeader',
    mutedText: 'onHeaderMuted',
    busyText: 'onHeader',
    todayOutline: 'onHeaderMuted',
  },
};

/** One day of a week or a month, with the number of cases listed on it. `surface` names what it is drawn on. */
const DayCell = ({ date, caseCount = 0, isSelected = false, showWeekday = false, surface, ...touchableProps }) => {
  const isToday = date === useToday();
  const colors = SURFACES[surface];
  const getTextColor = (color) => (isSelected ? colors.selectedText : color);

  return (
    <Cell
      aria-label={joinParts([formatDate(date), isToday && 'today', formatCount(caseCount, 'case')], ', ')}
      aria-selected={isSelected}
      $background={isSelected && colors.selection}
      $outline={isToday && !isSelected && colors.todayOutline}
      $paddingVertical={showWeekday ? 3 : 0}
      {...touchableProps}>
      {showWeekday && (
        <CellText variant="overline" color={getTextColor(colors.mutedText)}>
          {formatDate(date, 'ddd')}
        </CellText>
      )}
      <CellText variant={showWeekday ? 'heading' : 'bodyBold'} color={getTextColor(isSunday(date) ? colors.mutedText : colors.text)}>
        {formatDate(date, 'D')}
      </CellText>
      <CellText variant="badge" color={getTextColor(caseCount >= BUSY_DAY_CASE_COUNT ? colors.busyText : colors.mutedText)}>
        {caseCount || '\u00A0'}
      </CellText>
    </Cell>
  );
};

const Cell = styled(Touchable)`
  align-self: stretch;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: ${({ $paddingVertical }) => $paddingVertical}px 0;
  border-radius: 12px;
  border-width: 1px;
  border-color: ${({ theme, $outline }) => theme.colors[$outline] ?? 'transparent'};
  background-color: ${({ theme, $background }) => theme.colors[$background] ?? 'transparent'};
`;

const CellText = styled(AppText).attrs({ maxFontSizeMultiplier: MAX_FONT_SCALE })`
  user-select: none;
`;

export default DayCell;
