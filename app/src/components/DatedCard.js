import styled from 'styled-components/native';
import Card from './Card';
import Stack from './Stack';

/** A list card with `leading` (a DateBlock or an icon) behind a vertical rule, the children, and `trailing`. */
const DatedCard = ({ leading, trailing, children, ...cardProps }) => (
  <Line {...cardProps}>
    <Leading>{leading}</Leading>
    <Stack fill>{children}</Stack>
    {trailing}
  </Line>
);

const Line = styled(Card)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 11px 14px 11px 0;
`;

const Leading = styled.View`
  align-self: stretch;
  align-items: center;
  justify-content: center;
  min-width: 60px;
  padding: 0 4px 0 6px;
  border-right-width: 1px;
  border-color: ${({ theme }) => theme.colors.divider};
`;

export default DatedCard;
