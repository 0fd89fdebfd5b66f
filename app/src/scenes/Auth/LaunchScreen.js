import styled from 'styled-components/native';
import BrandMark from '../../components/BrandMark';

/** Continues the native splash screen while the saved session opens. */
const LaunchScreen = () => (
  <Backdrop accessible role="progressbar" aria-label="Opening Peshi">
    <BrandMark size={96} />
  </Backdrop>
);

const Backdrop = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.header};
`;

export default LaunchScreen;
