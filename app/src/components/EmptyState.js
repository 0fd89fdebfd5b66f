import styled from 'styled-components/native';
import AppText from './AppText';
import PagePicture from './PagePicture';
import ScrollBody from './ScrollBody';
import Stack from './Stack';

/** Fills a body with a picture (`picture`, or one drawn around `icon`), a title, one sentence, and the children as its actions. */
const EmptyState = ({ icon, tone, picture, title, message, children, ...scrollViewProps }) => (
  <ScrollBody {...scrollViewProps}>
    <Content>
      <Picture>{picture ?? <PagePicture icon={icon} tone={tone} />}</Picture>
      <Stack gap={8}>
        <AppText variant="heading" align="center" role="heading">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </Stack>
      <Stack gap={12}>{children}</Stack>
    </Content>
  </ScrollBody>
);

const Content = styled.View`
  flex-grow: 1;
  justify-content: center;
  gap: 20px;
`;

const Picture = styled.View`
  align-items: center;
`;

export default EmptyState;
