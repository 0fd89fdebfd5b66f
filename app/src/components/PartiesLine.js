import styled from 'styled-components/native';
import { formatCaseTitle, formatPartyName, hasNamedParty } from '../utils/caseText';
import { toTitleCase } from '../utils/courtText';
import AppText from './AppText';
import HighlightedText from './HighlightedText';
import Stack from './Stack';

const MAX_ONE_LINE_LENGTH = 32;

/** The title of a case in a row. One name never pushes the other out: long names get a line each, and on one line the longer is shortened. */
const PartiesLine = ({ courtCase, query }) => {
  if (!hasNamedParty(courtCase) || !courtCase.petitioner || !courtCase.respondent) {
    return <HighlightedText variant="bodyBold" numberOfLines={1} text={formatCaseTitle(courtCase)} query={query} />;
  }

  const petitioner = toTitleCase(formatPartyName(courtCase.petitioner));
  const respondent = toTitleCase(formatPartyName(courtCase.respondent));
  if (petitioner.length + respondent.length > MAX_ONE_LINE_LENGTH) {
    return (
      <>
        <HighlightedText variant="bodyBold" numberOfLines={1} text={petitioner} query={query} />
        <HighlightedText variant="bodyBold" numberOfLines={1} text={`vs ${respondent}`} query={query} />
      </>
    );
  }

  const isPetitionerLonger = petitioner.length > respondent.length;
  return (
    <Stack horizontal>
      <PartyName variant="bodyBold" numberOfLines={1} text={petitioner} query={query} $isLonger={isPetitionerLonger} />
      <AppText variant="bodyBold">{'\u00A0vs\u00A0'}</AppText>
      <PartyName variant="bodyBold" numberOfLines={1} text={respondent} query={query} $isLonger={!isPetitionerLonger} />
    </Stack>
  );
};

const PartyName = styled(HighlightedText)`
  flex-shrink: ${({ $isLonger }) => ($isLonger ? 1 : 0)};
  max-width: ${({ $isLonger }) => ($isLonger ? '100%' : '46%')};
`;

export default PartiesLine;
