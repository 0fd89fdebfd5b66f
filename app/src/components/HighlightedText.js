import styled from 'styled-components/native';
import { splitByMatches } from '../utils/searchHighlight';
import AppText from './AppText';

/** An AppText that marks the words of `text` that match the search `query`. */
const HighlightedText = ({ text, query, ...textProps }) => (
  <AppText {...textProps}>
    {query ? splitByMatches(text, query).map((part, index) => (part.isMatch ? <Match key={index}>{part.text}</Match> : part.text)) : text}
  </AppText>
);

const Match = styled.Text`
  background-color: ${({ theme }) => theme.colors.warningSoft};
`;

export default HighlightedText;
