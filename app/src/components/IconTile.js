import styled from 'styled-components/native';
import { TONES } from '../theme';
import AppIcon from './AppIcon';

const IconTile = ({ icon, tone = 'primary' }) => (
  <Tile $background={TONES[tone].background}>
    <AppIcon icon={icon} color={TONES[tone].foreground} />
  </Tile>
);

const Tile = styled.View`
  width: 40px;
  height: 40px;
  border-radius: 12px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;

export default IconTile;
