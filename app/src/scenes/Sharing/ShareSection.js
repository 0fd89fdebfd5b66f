import styled from 'styled-components/native';
import AppText from '../../components/AppText';
import SectionHeading from '../../components/SectionHeading';

const ShareSection = ({ title, description, children }) => (
  <Section>
    <SectionHeading title={title} />
    <Description variant="small" color="textMuted">
      {description}
    </Description>
    {children}
  </Section>
);

const Section = styled.View`
  gap: 8px;
  margin-bottom: 12px;
`;

const Description = styled(AppText)`
  padding: 0 6px;
`;

export default ShareSection;
