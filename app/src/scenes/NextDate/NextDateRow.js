import styled from 'styled-components/native';
import Stack from '../../components/Stack';
import NextDateTile from './NextDateTile';

/** Extends the card of a case, its child, with a NextDateTile. They are siblings, since a screen reader cannot reach a button inside another. */
const NextDateRow = ({ courtCase, nextDate, children }) => (
  <Surface>
    <Stack fill>{children}</Stack>
    <NextDateTile courtCase={courtCase} nextDate={nextDate} />
  </Surface>
);

const Surface = styled.View`
  flex-direction: row;
  align-items: center;
  border-radius: 16px;
  background-color: ${({ theme }) => theme.colors.card};
`;

export default NextDateRow;
