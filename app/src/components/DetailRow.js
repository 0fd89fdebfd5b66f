import styled from 'styled-components/native';
import AppText from './AppText';

/** A label and its selectable value on one line. It renders nothing without a value. */
const DetailRow = ({ label, value }) => {
  if (!value) return null;
  return (
    <Line>
      <AppText variant="small" color="textMuted">
        {label}
      </AppText>
      <Value variant="smallBold" align="right" selectable>
        {value}
      </Value>
    </Line>
  );
};

const Line = styled.View`
  flex-direction: row;
  gap: 16px;
  padding: 5px 0;
`;

const Value = styled(AppText)`
  flex: 1;
`;

export default DetailRow;
