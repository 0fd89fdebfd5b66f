import styled from 'styled-components/native';
import { useBottomInset } from './useBottomInset';

/** A row of buttons that stays below the scrolling content. Give each button `fill`. */
const ScreenFooter = ({ gutter = 20, children }) => {
  const bottomInset = useBottomInset();
  return <Line style={{ paddingHorizontal: gutter, paddingBottom: bottomInset + 12 }}>{children}</Line>;
};

const Line = styled.View`
  flex-direction: row;
  gap: 8px;
  padding-top: 8px;
`;

export default ScreenFooter;
