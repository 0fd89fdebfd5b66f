import styled from 'styled-components/native';
import AppText from './AppText';
import BackButton from './BackButton';
import Stack from './Stack';

/** A one-line header: Back, an optional title and subtitle, and `actions`. */
const CompactHeader = ({ title, subtitle, actions }) => (
  <Line $hasTitle={Boolean(title)}>
    <BackButton />
    <Titles fill>
      {Boolean(title) && (
        <AppText variant="section" color="onHeader" role="heading" numberOfLines={1}>
          {title}
        </AppText>
      )}
      {Boolean(subtitle) && (
        <AppText variant="small" color="onHeaderMuted" numberOfLines={1}>
          {subtitle}
        </AppText>
      )}
    </Titles>
    {actions}
  </Line>
);

const Line = styled.View`
  flex-direction: row;
  align-items: center;
  padding: ${({ $hasTitle }) => ($hasTitle ? '4px 4px 12px' : '0 4px')};
`;

const Titles = styled(Stack)`
  padding: 0 4px;
`;

export default CompactHeader;
