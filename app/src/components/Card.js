import styled from 'styled-components/native';
import Touchable from './Touchable';

/** A flat card. With `onPress` it is a button. */
const Card = (props) => <Surface as={props.onPress ? Touchable : undefined} {...props} />;

const Surface = styled.View`
  padding: 12px 14px;
  border-radius: 16px;
  background-color: ${({ theme }) => theme.colors.card};
`;

export default Card;
