import styled from 'styled-components/native';
import { isSunday } from '../utils/dates';
import AppText from './AppText';

/** Courts rarely sit on a Sunday, so that choice is usually a tap on the wrong cell. It renders nothing for another `date`. */
const SundayWarning = ({ date }) => {
  if (!date || !isSunday(date)) return null;
  return (
    <Message variant="smallBold" color="warning" align="center" role="alert">
      That is a Sunday. Check the date.
    </Message>
  );
};

const Message = styled(AppText)`
  padding-bottom: 4px;
`;

export default SundayWarning;
