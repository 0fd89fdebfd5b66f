import styled from 'styled-components/native';
import { useKeyboardVisibility } from '../state/keyboard';
import AppText from './AppText';
import CompactHeader from './CompactHeader';

/** The header of a pushed screen: Back and `actions`, above a large title. It is compact while the keyboard is open. */
const StackHeader = ({ title, subtitle, actions }) => {
  const isKeyboardVisible = useKeyboardVisibility();
  if (isKeyboardVisible) return <CompactHeader title={title} subtitle={subtitle} actions={actions} />;

  return (
    <>
      <CompactHeader actions={actions} />
      <Titles>
        <AppText variant="title" color="onHeader" role="heading" numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="small" color="onHeaderMuted" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </Titles>
    </>
  );
};

const Titles = styled.View`
  padding: 0 16px 12px;
`;

export default StackHeader;
