import AppText from './AppText';
import RowGroup from './RowGroup';
import Stack from './Stack';

/** Frames the rows that offer a form the values of the user's other cases. */
const SuggestionList = ({ children }) => (
  <Stack gap={6}>
    <AppText variant="overline" color="textMuted">
      From your other cases
    </AppText>
    <RowGroup>{children}</RowGroup>
  </Stack>
);

export default SuggestionList;
