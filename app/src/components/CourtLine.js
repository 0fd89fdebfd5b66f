import styled from 'styled-components/native';
import { toTitleCase } from '../utils/courtText';
import AppText from './AppText';
import HighlightedText from './HighlightedText';
import Stack from './Stack';

/** "II Addl. Senior Civil Judge · Evidence" on one line. A long `court` is shortened, so that `detail` stays visible. */
const CourtLine = ({ court, detail, query }) => (
  <Stack horizontal>
    <CourtName variant="small" color="textMuted" numberOfLines={1} text={court ? toTitleCase(court) : detail || ''} query={query} />
    {Boolean(court && detail) && (
      <Detail variant="small" color="textMuted" numberOfLines={1}>
        {`\u00A0· ${detail}`}
      </Detail>
    )}
  </Stack>
);

const CourtName = styled(HighlightedText)`
  flex-shrink: 1;
`;

const Detail = styled(AppText)`
  flex-shrink: 0;
  max-width: 60%;
`;

export default CourtLine;
