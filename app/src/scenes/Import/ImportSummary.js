import styled from 'styled-components/native';
import AppText from '../../components/AppText';
import PagePicture from '../../components/PagePicture';

const ImportSummary = ({ icon, title, message }) => (
  <Content>
    <PagePicture icon={icon} />
    <AppText variant="heading" align="center" role="heading">
      {title}
    </AppText>
    <AppText color="textMuted" align="center">
      {message}
    </AppText>
  </Content>
);

const Content = styled.View`
  align-items: center;
  gap: 12px;
  padding: 20px 8px;
`;

export default ImportSummary;
