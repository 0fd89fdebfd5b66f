import { useState } from 'react';
import Button from '../../components/Button';
import ScreenFooter from '../../components/ScreenFooter';
import { refreshFromPortal } from '../../services/portal';
import { useAccount } from '../../state/session';
import { useToday } from '../../state/useToday';
import { formatCaseNumber } from '../../utils/caseText';
import { formatDate } from '../../utils/dates';
import { getUpcomingDate } from '../../utils/effectiveNextHearing';
import DateCheckSummary from './DateCheckSummary';
import PortalCaseScreen from './PortalCaseScreen';

const SKIPPED_OUTCOME = { text: 'Skipped', isUpdated: false };

const describeOutcome = (courtCase, today) => {
  if (courtCase.status === 'disposed') return { text: 'Disposed', isUpdated: true };
  const upcomingDate = getUpcomingDate(courtCase, today);
  return upcomingDate ? { text: `Next date ${formatDate(upcomingDate)}`, isUpdated: true } : { text: 'No new date yet', isUpdated: false };
};

/** Opens each of the list rows `route.params.cases` in turn. */
const PortalDateCheckScreen = ({ route }) => {
  const { cases } = route.params;
  const account = useAccount();
  const today = useToday();
  const [outcomes, setOutcomes] = useState([]);
  const [isStopped, setIsStopped] = useState(false);
  const courtCase = cases[outcomes.length];
  const previousOutcome = outcomes.at(-1);

  if (!courtCase || isStopped) return <DateCheckSummary outcomes={outcomes} />;

  const addOutcome = (outcome) => setOutcomes([...outcomes, { ...outcome, id: courtCase.id, courtCase }]);

  const checkCase = async (visit) => describeOutcome(await refreshFromPortal(account, { caseId: courtCase.id, visit }), today);

  const footer = (
    <ScreenFooter gutter={12}>
      {previousOutcome && <Button fill label="Finish" size="compact" variant="text" onPress={() => setIsStopped(true)} />}
      <Button fill label="Skip" size="compact" variant="soft" onPress={() => addOutcome(SKIPPED_OUTCOME)} />
    </ScreenFooter>
  );

  return (
    <PortalCaseScreen
      key={courtCase.id}
      courtCase={courtCase}
      title={`Case ${outcomes.length + 1} of ${cases.length}`}
      instruction={previousOutcome && `${formatCaseNumber(previousOutcome.courtCase)}: ${previousOutcome.text}. Type the CAPTCHA for the next case.`}
      footer={footer}
      processVisit={checkCase}
      onFinish={addOutcome}
    />
  );
};

export default PortalDateCheckScreen;
