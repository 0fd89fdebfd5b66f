import styled from 'styled-components/native';
import { TONES } from '../theme';
import AppText from './AppText';

const Badge = ({ label, tone = 'neutral' }) => (
  <Surface $background={TONES[tone].background}>
    <AppText variant="badge" color={TONES[tone].foreground} numberOfLines={1}>
      {label}
    </AppText>
  </Surface>
);

const Surface = styled.View`
  flex-shrink: 1;
  padding: 2px 8px;
  border-radius: 6px;
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;

export default Badge;
