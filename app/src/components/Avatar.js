import styled from 'styled-components/native';
import AppText from './AppText';

const getInitials = (name) =>
  name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();

const Avatar = ({ name }) => (
  <Circle aria-hidden>
    <AppText variant="label" color="primary" allowFontScaling={false}>
      {getInitials(name)}
    </AppText>
  </Circle>
);

const Circle = styled.View`
  width: 40px;
  height: 40px;
  align-items: center;
  justify-content: center;
  border-radius: 20px;
  background-color: ${({ theme }) => theme.colors.primarySoft};
`;

export default Avatar;
