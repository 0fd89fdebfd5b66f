import styled from 'styled-components/native';
import AppText from './AppText';
import Stack from './Stack';

const SectionHeading = ({ title, detail }) => (
  <Line horizontal gap={12}>
    <HeadingText variant="section" role="heading">
      {title}
    </HeadingText>
    {Boolean(detail) && (
      <AppText variant="small" color="textMuted">
        {detail}
      </AppText>
    )}
  </Line>
);

const Line = styled(Stack)`
  padding: 8px 6px 0;
`;

const HeadingText = styled(AppText)`
  flex: 1;
`;

export default SectionHeading;
