import styled from 'styled-components/native';
import { formatDate } from '../utils/dates';
import AppText from './AppText';

/** A date as three lines. `caption` replaces the weekday; `showYear` adds the year to the month. */
const DateBlock = ({ date, caption, showYear = false }) => (
  <Block accessible aria-label={[caption, formatDate(date)].filter(Boolean).join(' ')}>
    <AppText variant="overline" color={caption ? 'textMuted' : 'primary'}>
      {caption ?? formatDate(date, 'ddd')}
    </AppText>
    <AppText variant="heading">{formatDate(date, 'D')}</AppText>
    <AppText variant="overline" color="accent">
      {formatDate(date, showYear ? 'MMM ’YY' : 'MMM')}
    </AppText>
  </Block>
);

const Block = styled.View`
  min-width: 36px;
  align-items: center;
`;

export default DateBlock;
