import { useState } from 'react';
import Button from '../../components/Button';
import ScreenFooter from '../../components/ScreenFooter';
import { listCasesByIds } from '../../database/caseList';
import { refreshFromPortal } from '../../services/portal/portal';
import { useAccount } from '../../state/session';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';
import { useToday } from '../../state/useToday';
import { formatCaseNumber } from '../../utils/caseText';
import { formatDate } from '../../utils/dates';
import { getOverriddenCourtDate, getUpcomingDate } from '../../utils/effectiveNextHearing';
import DateCheckSummary from './DateCheckSummary';
import PortalCaseScreen from './PortalCaseScreen';

const describeOutcome = (courtCase, { isChecked, today }) => {
  if (courtCase.status === 'disposed') return { text: 'Disposed', isUpdated: true };
  const upcomingDate = getUpcomingDate(courtCase, today);
  if (upcomingDate) return { text: `Next date ${formatDate(upcomingDate)}`, isUpdated: true };
  const courtDate = getOverriddenCourtDate(courtCase, today);
  if (courtDate) return { text: `eCourts shows ${formatDate(courtDate)}`, isUpdated: false };
  return { text: isChecked ? 'No new date yet' : 'Skipped', isUpdated: false };
};

// An outcome comes from the stored case, because a page can be saved before, or just after, the user leaves it with Skip or Finish.
const listOutcomes = (openedCases, storedCases, today) =>
  openedCases.map((openedCase) => {
    const courtCase = storedCases.find(({ id }) => id === openedCase.id) ?? openedCase;
    const isChecked = courtCase.lastSyncedAt !== openedCase.lastSyncedAt;
    return { id: courtCase.id, courtCase, ...describeOutcome(courtCase, { isChecked, today }) };
  });

/** Opens each of the list rows `route.params.cases` in turn. */
const PortalDateCheckScreen = ({ route }) => {
  const { cases } = route.params;
  const account = useAccount();
  const today = useToday();
  const [caseIndex, setCaseIndex] = useState(0);
  const [isStopped, setIsStopped] = useState(false);
  const openedCases = cases.slice(0, caseIndex + 1);
  const openedIds = openedCases.map(({ id }) => id);
  const { data: storedCases = [] } = useDatabaseQuery(listCasesByIds, openedIds, ['cases']);
  const outcomes = listOutcomes(openedCases, storedCases, today);
  const courtCase = cases[caseIndex];
  const previousOutcome = outcomes[caseIndex - 1];

  if (!courtCase || isStopped) return <DateCheckSummary outcomes={outcomes} />;

  const openNextCase = () => setCaseIndex(caseIndex + 1);

  const footer = (
    <ScreenFooter gutter={12}>
      {previousOutcome && <Button fill label="Finish" size="compact" variant="text" onPress={() => setIsStopped(true)} />}
      <Button fill label="Skip" size="compact" variant="soft" onPress={openNextCase} />
    </ScreenFooter>
  );

  return (
    <PortalCaseScreen
      key={courtCase.id}
      courtCase={courtCase}
      title={`Case ${caseIndex + 1} of ${cases.length}`}
      instruction={previousOutcome && `${formatCaseNumber(previousOutcome.courtCase)}: ${previousOutcome.text}. Type the CAPTCHA for the next case.`}
      footer={footer}
      processVisit={(visit) => refreshFromPortal(account, { caseId: courtCase.id, visit })}
      onFinish={openNextCase}
    />
  );
};

export default PortalDateCheckScreen;
