import styled from 'styled-components/native';
import { useKeyboardVisibility } from '../state/keyboard';
import AppText from './AppText';
import Stack from './Stack';

/** The header of a bottom tab: the title with `actions` beside it, and the children below. The open keyboard hides the title. */
const TabHeader = ({ title, actions, children }) => {
  const isKeyboardVisible = useKeyboardVisibility();
  return (
    <Frame>
      <TitleLine $isHidden={isKeyboardVisible}>
        <Stack fill>
          <AppText variant="title" color="onHeader" role="heading" numberOfLines={1}>
            {title}
          </AppText>
        </Stack>
        {actions}
      </TitleLine>
      {children && <Controls>{children}</Controls>}
    </Frame>
  );
};

const Frame = styled.View`
  padding: 4px 0 12px;
  gap: 8px;
`;

const TitleLine = styled.View`
  display: ${({ $isHidden }) => ($isHidden ? 'none' : 'flex')};
  flex-direction: row;
  align-items: center;
  min-height: 44px;
  padding: 0 4px 0 16px;
`;

const Controls = styled.View`
  padding: 0 16px;
`;

export default TabHeader;
