import styled from 'styled-components/native';

const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

export default Divider;
