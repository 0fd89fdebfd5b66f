import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

/** The frame of every screen: `header` on the brand colour, and the children on a rounded body. */
const Screen = ({ header, children }) => {
  const insets = useSafeAreaInsets();
  return (
    <Backdrop style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}>
      {header}
      <Body>{children}</Body>
    </Backdrop>
  );
};

const Backdrop = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.header};
`;

const Body = styled.View`
  flex: 1;
  overflow: hidden;
  border-top-left-radius: 20px;
  border-top-right-radius: 20px;
  background-color: ${({ theme }) => theme.colors.background};
`;

export default Screen;
