import styled from 'styled-components/native';

const App = () => <AppName>Peshi</AppName>;

const AppName = styled.Text`
  font-size: 26px;
`;

export default App;
