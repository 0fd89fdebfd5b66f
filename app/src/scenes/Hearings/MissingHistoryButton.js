import CloudDownload from 'lucide-react-native/icons/cloud-download';
import styled from 'styled-components/native';
import Button from '../../components/Button';
import { useCaseRefresh } from '../../components/useCaseRefresh';
import { listMissingBusinessDates } from '../../services/portal/portal';
import { hasNamedParty } from '../../utils/caseText';

// An import gives the last hearing's date without the hearing.
const isHistoryMissing = ({ lastHearingDate, hearings }) => Boolean(lastHearingDate) && !hearings.some(({ date }) => date === lastHearingDate);

// The court publishes no business for a case whose parties it masks.
const isBusinessMissing = (courtCase) => hasNamedParty(courtCase) && listMissingBusinessDates(courtCase).length > 0;

/** Fetches what the Hearings tab lacks: the history of an imported case, or else the remaining business. */
const MissingHistoryButton = ({ courtCase }) => {
  const needsHistory = isHistoryMissing(courtCase);
  const refresh = useCaseRefresh(courtCase, needsHistory ? 'record' : 'business');

  if (courtCase.role !== 'owner' || !courtCase.cnr || !(needsHistory || isBusinessMissing(courtCase))) return null;
  return (
    <SpacedButton
      label={needsHistory ? 'Get hearing history' : 'Get all business'}
      icon={CloudDownload}
      size="compact"
      variant="soft"
      isBusy={refresh.isPending}
      onPress={refresh.mutate}
    />
  );
};

const SpacedButton = styled(Button)`
  margin-bottom: 16px;
`;

export default MissingHistoryButton;
